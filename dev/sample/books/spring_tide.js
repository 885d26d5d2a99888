export const springTide = {
  title: 'Spring Tide',
  color: '#667280',
  acts: {
    'The Flood': [
      {
        title: 'The Meridian',
        status: 'draft',
        scenes: {
          'The second door': `At the end of The Causeway there was another door, and the sea was standing behind it. It went up a long way. Fish came to the edge and looked out.

Brother Osk took off his cap. The Warden, who had been carried the last six miles, asked to be set down facing it.

Ilse had brought the Brass Key, the green book and a speech. She found that what she wanted was to apologise for being late.
`,
        },
      },
      {
        title: 'High Water',
        status: 'idea',
        scenes: {
          'The harbour at dusk': `Mirror the opening. The ropes lift off the wall one at a time. Pia at the post, Tam already aboard.

Ilse does not count.
`,
        },
      },
    ],
  },
};
