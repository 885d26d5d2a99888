export const drownedRoad = {
  title: 'The Drowned Road',
  color: '#4670B2',
  acts: {
    'Dry Years': [
      {
        title: 'The Surveyor',
        status: 'revised',
        scenes: {
          'The road comes up': `Eight years had put a town on the seabed. It was called Newstrand, it had two chapels and a dentist, and every house in it stood on a plot that Ilse Marrow had measured herself.

She had written *liable to flooding* on each of the deeds. People thought it was a legal expression.

That spring the well behind the school turned salt. She tasted it, rinsed the cup, and went home to look at the green book, as if the number might have changed.
`,
          'A hard bargain': `“You want me to move four thousand people,” said Orsolya Venn, “on the word of a dead woman’s arithmetic.”

“She was never out by more than a minute.”

The Warden had grown thin, and had started sitting down. She turned the Brass Key over on her blotter. “I will give you carts,” she said at last, “if you give me the Meridian. I should like to see what I have been taxing.”
`,
        },
      },
      {
        title: 'Apprentice',
        status: 'draft',
        scenes: {
          'Pia takes the post': `Pia Reddle had kept the Tide Ledger for three years and had never seen a tide. She put in her dash each morning as neatly as Ilse had taught her.

On the ninth of Thaw the foot of the post was damp.

She looked at it for some time. Then she sharpened her pencil, wrote *half an inch*, and ran all the way down The Causeway to Newstrand without her hat.
`,
          'The ferryman’s boat': `Tam had tarred the ferry every autumn, where she lay, to the great delight of visitors. There was a postcard of him doing it.

“I’m not going to say anything,” he told Ilse, when she came to ask how many it would hold.

“Good.”

“I’m going to stand here, not saying it, for about a week.”
`,
        },
      },
    ],
  },
};
