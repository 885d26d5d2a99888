/** The window sizes that every screen supports, with typical safe-area insets. */
export const DEVICES = {
  small: {label: 'Small', width: 360, height: 640, insets: {top: 24}},
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    insets: {top: 47, bottom: 34},
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    insets: {left: 47, right: 47, bottom: 21},
  },
  tablet: {
    label: 'Tablet',
    width: 1024,
    height: 768,
    insets: {top: 24, bottom: 20},
  },
};
