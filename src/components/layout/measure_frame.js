/** Resolves to the `{x, y, width, height}` of a native `view` in page coordinates. */
export function measureFrame(view) {
  return new Promise(resolve =>
    view.measure((left, top, width, height, x, y) =>
      resolve({x, y, width, height}),
    ),
  );
}
