import type { Scene } from './buildIdea';

export const FOOD_SCENES: Scene[] = [
  {
    id: 'banana-phone',
    title: 'Banana phone',
    locationId: 'kitchen-counter',
    propIds: ['banana'],
    mess: 'low',
    minutes: 1,
    steps: ['Prop your elf against the wall.', 'Lean a banana against it, from ear to mouth.'],
    elfNote:
      "It's for you, {children}! It's a walrus. He has a joke, but he keeps laughing before the end. Please talk to him, I have to split. Love, {elf}",
  },
  {
    id: 'clementine-choir',
    title: 'The clementine choir',
    locationId: 'kitchen-table',
    propIds: ['clementines', 'marker', 'wooden-spoon'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Draw closed eyes and a round, singing mouth on the peel of five clementines.',
      'Line them up facing your elf, who conducts with the wooden spoon.',
    ],
    elfNote:
      'My choir sings with real zest, {children}, but they run out of juice after one verse. Could you join in for Jingle Bells? Maestro {elf}',
  },
  {
    id: 'tiny-donut-shop',
    title: 'Tiny donut shop',
    locationId: 'kitchen-table',
    propIds: ['cereal', 'paper-plate', 'marker'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Write DONUTS around the rim of the paper plate.',
      'Lay out twelve cereal rings in neat rows, with your elf behind the counter.',
    ],
    elfNote:
      'I was up at four baking a dozen jumbo donuts, {children}. Pace yourselves! Wait. You eat HOW many at once? With a SPOON? Baker {elf}',
  },
  {
    id: 'marshmallow-bubble-bath',
    title: 'Marshmallow bubble bath',
    locationId: 'kitchen-counter',
    propIds: ['marshmallows', 'mixing-bowl', 'washcloth'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Sit your elf in the dry mixing bowl and pour in marshmallows up to its chin.',
      'Fold the washcloth over the rim.',
    ],
    elfNote:
      "EEK! Doesn't anybody knock, {children}? This is my once-a-year bath. I go in dusty and I come out sticky. Pass the towel, please! {elf}",
  },
  {
    id: 'heavy-lifter',
    title: 'The heavy lifter',
    locationId: 'coffee-table',
    propIds: ['marshmallows', 'straws'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Push a marshmallow onto each end of a straw.',
      'Lay your elf on its back, pinned under the barbell.',
    ],
    elfNote:
      'Nine... ten... oof. I should not have gone straight to the jumbo size, {children}. Is anyone here strong enough to lift this off me? Squashed, {elf}',
  },
  {
    id: 'candy-cane-harvest',
    title: 'Candy cane harvest',
    locationId: 'houseplant',
    propIds: ['candy-canes', 'spoon'],
    mess: 'medium',
    minutes: 4,
    steps: [
      'Stand wrapped candy canes around the inside edge of the plant pot.',
      'Sit your elf below, with the spoon as a shovel.',
    ],
    elfNote:
      "I planted one stripe at bedtime, {children}, and look what came up! They bend at the top when they're ripe. Ask a grown-up to help with the harvest. Farmer {elf}",
  },
  {
    id: 'couch-potato',
    title: 'Couch potato',
    locationId: 'couch',
    propIds: ['potato', 'washcloth', 'marker'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Draw a sleepy face on the potato.',
      'Settle it on the couch next to your elf, with the washcloth over both their laps.',
    ],
    elfNote:
      'This is my new friend Russ, {children}. We have so much in common. We both sit still all day, and we both keep our eyes peeled. He has eleven. Scooch in! Love, {elf}',
  },
  {
    id: 'egg-comedy-club',
    title: 'Egg comedy club',
    locationId: 'fridge-door',
    propIds: ['eggs', 'marker'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Draw laughing faces on the eggs, and one very straight face. Put the carton back in the fridge and wash your hands.',
      'Sit your elf on the floor outside, beside the fridge.',
    ],
    elfNote:
      'I told the eggs my best jokes, {children}, and they nearly cracked up! All except Gordon. Have a grown-up open the carton and see if you can spot him. {elf}',
  },
  {
    id: 'bed-and-breakfast',
    title: 'Bed and breakfast',
    locationId: 'kitchen-table',
    propIds: ['bread', 'paper-plate'],
    mess: 'medium',
    minutes: 2,
    steps: [
      'Lay two slices of bread end to end on the paper plate as a mattress.',
      'Tuck your elf in under a third slice.',
    ],
    elfNote:
      'I have always wanted to try a bread and breakfast, {children}. So soft! But why does everyone keep asking for the mustard? Suspiciously, {elf}',
  },
  {
    id: 'cookie-inspector',
    title: 'Cookie inspector',
    locationId: 'kitchen-counter',
    propIds: ['cookies', 'paper-plate'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Break one tiny bite off each of five cookies and lay them on the paper plate.',
      'Slump your elf next to them, with crumbs on its tummy.',
    ],
    elfNote:
      'Good news, {children}: these cookies have all passed inspection. It was hard work, but I am a professional. Does anything else need testing? Inspector {elf}',
  },
  {
    id: 'lost-and-found-noses',
    title: 'Lost and found noses',
    locationId: 'front-door',
    propIds: ['carrot', 'shoebox', 'marker'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Write LOST NOSES on the shoebox and fill it with whole carrots.',
      'Station your elf behind it, near the door.',
    ],
    elfNote:
      'I found a whole drawer of NOSES in your fridge, {children}! Somewhere out there are some very confused snowmen. Can you explain this? Concerned, {elf}',
  },
  {
    id: 'bow-tie-boutique',
    title: 'Bow tie boutique',
    locationId: 'kitchen-table',
    propIds: ['pasta', 'stuffed-animals', 'tape'],
    mess: 'medium',
    minutes: 5,
    steps: [
      "Tape a piece of bow-tie pasta under your elf's chin, and one on each stuffed animal.",
      'Lay out more in tidy rows, like a shop window.',
    ],
    elfNote:
      'You own 200 bow ties and you keep them in the PANTRY, {children}? Breakfast is now a formal event. Pinkies up, please. Elegantly, {elf}',
  },
  {
    id: 'sprinkle-handwriting',
    title: 'Sprinkle handwriting',
    locationId: 'kitchen-table',
    propIds: ['sprinkles', 'paper-plate'],
    mess: 'high',
    minutes: 6,
    steps: [
      'Cover the paper plate with a thin layer of sprinkles.',
      'Write HI in them with a fingertip.',
      'Sit your elf at the edge, with a few sprinkles on its feet.',
    ],
    elfNote:
      'My pen ran out, {children}, so I had to write in sprinkles. It used to be a much longer message, but I got hungry. Smooth it out and write back! Love, {elf}',
  },
  {
    id: 'popcorn-avalanche',
    title: 'Popcorn avalanche',
    locationId: 'coffee-table',
    propIds: ['popcorn', 'mixing-bowl'],
    mess: 'high',
    minutes: 4,
    steps: [
      'Tip the mixing bowl on its side and spill popcorn out across the table.',
      'Bury your elf in the drift, with only its face and feet showing.',
    ],
    elfNote:
      'I took ONE piece from the bottom, {children}. Then I yodeled. That was my mistake. Send a rescue team with a spoon! Saltily, {elf}',
  },
  {
    id: 'pretzel-log-cabin',
    title: 'Pretzel log cabin',
    locationId: 'kitchen-table',
    propIds: ['pretzels', 'paper-plate'],
    mess: 'medium',
    minutes: 8,
    steps: [
      'Stack pretzel sticks in a square on the paper plate, two at a time, five layers high.',
      'Knock down one wall and scatter a few broken ends around your elf.',
    ],
    elfNote:
      'My log cabin is going slowly, {children}. For some reason I lay one log and two go missing. Must be beavers. (Crunch.) Can you finish it? {elf}',
  },
  {
    id: 'ants-at-the-picnic',
    title: 'Ants at the picnic',
    locationId: 'kitchen-table',
    propIds: ['raisins', 'crackers', 'washcloth'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Sit your elf on the washcloth, facing away from its picnic.',
      'March a line of raisins across the table, with a cracker riding on the last four.',
    ],
    elfNote:
      'What a peaceful spot for a picnic, {children}, and not one ant in sight! Now to turn around and enjoy my lovely cracker. Contentedly, {elf}',
  },
  {
    id: 'broccoli-tree-farm',
    title: 'Broccoli tree farm',
    locationId: 'kitchen-table',
    propIds: ['broccoli', 'toy-cars', 'tape'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Stand a few broccoli florets in a row like a tree lot.',
      'Tape the best one to the roof of a toy car, with your elf alongside.',
    ],
    elfNote:
      "I found the perfect tree for my house, {children}! Someone told me that humans EAT these. With cheese! That can't be true. Can it? Love, {elf}",
  },
  {
    id: 'bagel-lifeguard',
    title: 'Bagel lifeguard',
    locationId: 'kitchen-counter',
    propIds: ['bagel', 'mixing-bowl', 'sunglasses'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Turn the mixing bowl over as a lifeguard tower.',
      'Sit your elf on top with the sunglasses, and lean the bagel nearby as a life ring.',
    ],
    elfNote:
      'TWEET! No running near the breakfast, {children}! If anything falls in the milk, shout and I will throw it this life ring. Lifeguard {elf}',
  },
  {
    id: 'tough-nut-to-crack',
    title: 'A tough nut to crack',
    locationId: 'kitchen-table',
    propIds: ['walnuts', 'spoon'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Put one whole walnut in the middle of the table.',
      'Lay your elf flat beside it, with the spoon fallen from its hand.',
    ],
    elfNote:
      'The nutcracker has the night off, so I filled in. I tried tapping, tickling and asking nicely. Walnut 1, elf 0. Any ideas, {children}? Defeated, {elf}',
  },
  {
    id: 'apples-tenant',
    title: "The apple's tenant",
    locationId: 'fruit-bowl',
    propIds: ['apple', 'colored-paper', 'marker', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Tear a fat worm from colored paper, draw a grumpy face on it, and tape it to an apple.',
      'Sit your elf opposite, leaning back in surprise.',
    ],
    elfNote:
      'I was about to take a bite when Mrs. Wiggleton answered the door, {children}. It is her HOUSE. How do you say sorry in worm? Embarrassed, {elf}',
  },
  {
    id: 'cereal-decoder',
    title: 'The cereal decoder',
    locationId: 'kitchen-table',
    propIds: ['cereal', 'mixing-bowl'],
    minAge: 7,
    mess: 'medium',
    minutes: 4,
    steps: [
      'Pour a little dry cereal into the mixing bowl and sit your elf in the middle.',
      'Stand the note against the bowl. Each letter stands for the one before it.',
    ],
    elfNote:
      'Day one on Cereal Island, {children}. It is very dry here. I have sent for help in code: TFOE NPSF NJML. (Step each letter back by one.) Castaway {elf}',
    puzzle: { kind: 'code', answer: 'SEND MORE MILK' },
  },
  {
    id: 'snack-telegraph',
    title: 'Snack telegraph',
    locationId: 'kitchen-table',
    propIds: ['pretzels', 'raisins'],
    minAge: 8,
    mess: 'medium',
    minutes: 6,
    steps: [
      "Copy the note's five groups onto the table, with a raisin for each dot and a pretzel stick for each dash.",
      "Leave a hand's width between groups, and sit your elf at the end.",
    ],
    elfNote:
      'The snacks are trying to tell us something, {children}! [.] [.-] [-] / [--] [.] My codebook says A is dot dash, E is dot, M is dash dash, T is dash. Over! {elf}',
    puzzle: { kind: 'code', answer: 'EAT ME' },
  },
  {
    id: 'tic-tac-cracker',
    title: 'Tic-tac-cracker',
    locationId: 'kitchen-table',
    propIds: ['crackers', 'paper', 'marker'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Draw a big tic-tac-toe grid on paper.',
      'Put one cracker with a corner missing in the middle square.',
      'Sit your elf on one side, and stack whole crackers on the other.',
    ],
    elfNote:
      'Your move, {children}! You can be the whole ones and I will be the nibbled ones. It took me all night to get my piece ready. Love, {elf}',
  },
  {
    id: 'fruit-stand-math',
    title: 'Fruit stand math',
    locationId: 'fruit-bowl',
    propIds: ['apple', 'banana', 'clementines'],
    minAge: 8,
    mess: 'low',
    minutes: 3,
    steps: [
      'Line up an apple, a banana and a clementine in front of the fruit bowl.',
      'Stand your elf behind them as the shopkeeper.',
    ],
    elfNote:
      'I lost my price list, {children}! Two apples cost 10 jingles. An apple and a banana cost 9. A banana and two clementines cost 10. What is one clementine? {elf}',
    puzzle: { kind: 'riddle', answer: '3 jingles, because an apple is 5 and a banana is 4' },
  },
  {
    id: 'sock-soup',
    title: 'Sock soup',
    locationId: 'kitchen-table',
    propIds: ['socks', 'mixing-bowl', 'wooden-spoon'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Fill the mixing bowl with clean socks, with one hanging over the edge.',
      'Stand the wooden spoon in it and lean your elf on the handle.',
    ],
    elfNote:
      'I made breakfast, {children}! It is my famous sock soup, with just a hint of toe-mato. Who wants to stir? No? More for me! Chef {elf}',
  },
  {
    id: 'undercover-banana',
    title: 'Undercover banana',
    locationId: 'fruit-bowl',
    propIds: ['banana'],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lay three bananas side by side in the fruit bowl.',
      'Squeeze your elf in between them, curved the same way.',
    ],
    elfNote:
      'Day one as a banana. The others suspect nothing. If you need a snack, {children}, please pick one without a hat. Ripely, {elf}',
  },
  {
    id: 'north-pole-cafe',
    title: 'The North Pole Café',
    locationId: 'kitchen-chair',
    propIds: ['paper', 'marker', 'dish-towel'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Fold a paper menu that lists Snow on Toast, Icicle Noodles and Your Usual Breakfast.',
      'Mark the first two SOLD OUT.',
      'Sit your elf on a chair with the menu, wearing the dish towel as an apron.',
    ],
    elfNote:
      'Welcome, {children}! I am {elf}, and I will be your waiter. I am excellent at waiting. I can do it all day. Please give your order to my tall assistant.',
  },
  {
    id: 'flattest-pancakes',
    title: 'The flattest pancakes',
    locationId: 'kitchen-table',
    propIds: ['paper-bags', 'scissors', 'paper-plate'],
    mess: 'medium',
    minutes: 7,
    steps: [
      'Cut eight big circles from the paper bags.',
      "Stack three on the paper plate, drop one on your elf's head, and land the rest around the kitchen.",
    ],
    elfNote:
      "Flipping pancakes is easy, {children}. It's the catching that is tricky. I made eight and I can only see three. Is it dark in here? Can you find the rest? {elf}",
  },
  {
    id: 'invisible-cake',
    title: 'The invisible cake',
    locationId: 'kitchen-table',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Clear a wide, important-looking space in the middle of the table.',
      'Sit your elf at its edge, tipped back to gaze at nothing.',
    ],
    elfNote:
      'Ta-da, {children}! A nine-layer invisible cake! Help yourself and tell me the flavor. Careful, your elbow is in the frosting. Love, {elf}',
  },
  {
    id: 'upside-down-cake',
    title: 'Upside-down cake',
    locationId: 'kitchen-counter',
    propIds: ['mixing-bowl', 'wooden-spoon'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Stand your elf on its head in the empty mixing bowl.',
      'Prop it there with the wooden spoon, handle down.',
    ],
    elfNote:
      'The recipe says UPSIDE-DOWN cake, {children}, so here I am. It does not say how to reach the sugar from this position. Any tips? Love, {elf}',
  },
  {
    id: 'box-with-no-lid',
    title: 'A box with no lid',
    locationId: 'fridge-door',
    propIds: [],
    minAge: 5,
    mess: 'low',
    minutes: 2,
    steps: [
      'Lay your elf on the floor beside the fridge, worn out from thinking.',
      'If a hint is needed, cluck.',
    ],
    elfNote:
      'I found a treasure box in your fridge, {children}! It has no lid, lock or key, but there is gold inside. I have knocked all night. What is it? I bet you can crack it. {elf}',
    puzzle: { kind: 'riddle', answer: 'an egg' },
  },
  {
    id: 'scrambled-shopping-list',
    title: 'The scrambled shopping list',
    locationId: 'kitchen-counter',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 2,
    steps: [
      'Copy the four scrambled words onto your shopping list, or leave the note on top of it.',
      'Sit your elf beside the list.',
    ],
    elfNote:
      'You like your eggs scrambled, {children}, so I did the shopping list the same way. We need: PURYS, OACOC, FLAWSEF, SLICKEP. All for one sandwich. {elf}',
    puzzle: { kind: 'code', answer: 'SYRUP COCOA WAFFLES PICKLES' },
  },
  {
    id: 'one-cup-only',
    title: 'Move only one cup',
    locationId: 'kitchen-table',
    propIds: ['paper-cups', 'cereal'],
    minAge: 7,
    mess: 'low',
    minutes: 3,
    steps: [
      'Line up six paper cups, and fill the first three with dry cereal.',
      'Lay your elf on its tummy behind the row, deep in thought.',
    ],
    elfNote:
      'My buffet should go full, empty, full, empty, full, empty, {children}. But I am only strong enough to lift ONE cup. How can it be done? Caterer {elf}',
    puzzle: {
      kind: 'riddle',
      answer: 'pour the second cup into the fifth, then put it back where it was',
    },
  },
  {
    id: 'magic-waffle',
    title: 'The magic waffle',
    locationId: 'fridge-door',
    propIds: ['sticky-notes', 'marker'],
    minAge: 9,
    mess: 'low',
    minutes: 4,
    steps: [
      'Number nine sticky notes from 1 to 9.',
      'Press them low on the fridge in a three-by-three square, in order, and sit your elf below.',
    ],
    elfNote:
      'A perfect waffle has 15 drops of syrup in every row, column and diagonal, {children}. Mine is soggy at the bottom! Can you rearrange the squares? Chef {elf}',
    puzzle: {
      kind: 'riddle',
      answer: '2, 7, 6 on top, then 9, 5, 1, then 4, 3, 8. The 5 always goes in the middle',
    },
  },
];
