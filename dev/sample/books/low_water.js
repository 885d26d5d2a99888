export const lowWater = {
  title: 'Low Water',
  color: '#257C7C',
  acts: {
    'The Ebb': [
      {
        title: 'What the Sea Left',
        status: 'final',
        scenes: {
          'The harbour at dawn': `Nobody in Old Harbour heard the sea leave. It went in the night, without a storm to cover it, and by the first bell the mooring ropes hung straight down the wall like washing.

Ilse Marrow stood at the tide post with her pencil ready. The post was marked to eleven feet below the lowest water anyone had known, and all eleven were dry. A crab was walking down it.

“Write down that it’s running behind,” said Tam Reddle. His ferry lay in the mud beneath them with her nose in the air.

“It has *never* run behind.”[^1]

“Then write down that it’s shy.”

She wrote the hour and the wind. In the column for the height she put a dash, the first in ninety years of the Tide Ledger, and it looked so much like a minus sign that she nearly added a number.

* * *

By noon there were children out past the breakwater, filling their aprons with fish. The grown people stayed on the wall. They had all been brought up on the same rhyme, and none of them wanted to be the one to say it.

> When the water goes to bed,
> count the living, not the dead.

Ilse counted anyway. It was what she did instead of being afraid.

[^1]: The tables of Old Harbour had been wrong once, by four minutes, and the keeper resigned.
`,
          'A door in the sand': `They found it on the third day, a mile beyond the last buoy: a door, standing upright in its frame, with no house on either side of it.

Tam walked round it twice. Pia, who was twelve and had been told to stay at home, knocked.

“Don’t,” said Ilse and Tam together.

The wood was black and hard as horn. Where a handle should have been there was a brass plate, and on the plate a line, and along the line a row of figures that Ilse had copied out every morning of her life. They were tide heights. They were *next year’s* tide heights.

Behind the door the sand lay in a long straight ridge, as wide as two carts, running out to the edge of the sky. Somebody had built a road, and the sea had been keeping it.
`,
          'The warden’s ledger': `Warden Orsolya Venn received visitors standing up, so that they would not get ideas about the chairs.

“Forty square miles,” she said. “Yesterday it was water, and belonged to nobody. Today it is salt, and I find that it belongs to the Crown. I shall want it measured, Miss Marrow.”

“It may come back.”

“Then measure quickly.”

On the desk lay a book bound in green sailcloth. Ilse knew the stitching. Her mother, Agnes, had sewn that spine the winter she lost the use of her left eye, and had told everyone since that the book was burnt.
`,
        },
      },
      {
        title: 'Salt Tax',
        status: 'revised',
        scenes: {
          'Market day': `The fishwives sold shovels now. They cried them in the same voices, fresh and lovely, and Ilse bought one before she had quite noticed the difference.

A notice had been nailed to the Customs House: a penny for every pound of salt lifted, and a penny for every pound that might have been. Tam read it aloud to the queue, doing the Warden’s voice.

“She has your mother’s book,” he said afterwards, quite cheerfully, “and you have a shovel, and I know where the old drain comes out. I only mention these things.”
`,
          'Under the customs house': `The drain had been under water since before the town had a name, and it smelled surprised. Pia went first with the lantern, because she fitted.

They came up between two barrels in the bonded store. Ilse had expected to feel like a thief, and was ashamed to find that she felt like a clerk: she wanted to straighten things.

The green book was in the second press, under the Brass Key. She opened it at the last page. Her mother’s figures marched down it, small and level, for nine years that had not happened yet. At the bottom Agnes had ruled a double line and written one word.

**Return.**
`,
        },
      },
    ],
    'The Road': [
      {
        title: 'The Long Causeway',
        status: 'draft',
        scenes: {
          'First mile': `They left by the door, since it seemed rude to go round. The Causeway rang under their boots like a plate.

Ilse paced and Tam carried. Every hundred steps she drove in a peg, and every time she looked back the pegs were a little less straight than she had left them.

“How far does it go?” Pia asked.

“To the Meridian,” said Ilse, who had read the word in the green book and did not know what it meant.
`,
          'The wreck': `The *Patient Margaret* had gone down with all hands in the year Tam was born. She was sitting beside the road with her hatches shut, and somebody had swept the deck.

Brother Osk came down the side by a rope ladder, asked whether they had any tea, and wept when they said yes. He had rung the ship’s bell at every turn of a tide that was no longer there. It was important, he explained, that one party should keep to the agreement.
`,
        },
      },
      {
        title: 'Slack Water',
        status: 'idea',
        scenes: {
          'Night camp': `Ilse tells Tam what the last page says. He laughs, then asks how old Pia will be in nine years. Neither of them sleeps.

Far off, something like a cart going over a bridge. It does not get any nearer, and it does not stop.
`,
        },
      },
    ],
  },
};
