import type { Scene } from './buildIdea';

export const KIND_SCENES: Scene[] = [
  {
    id: 'story-time-for-the-toys',
    title: 'Story time for the toys',
    locationId: 'book-corner',
    propIds: ['books', 'stuffed-animals'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Prop a picture book open, upside down, in front of your elf.',
      'Arrange the stuffed animals in a half circle, with one toppled over asleep.',
    ],
    elfNote:
      'The toys had never had a bedtime story, {children}! Odd book, though. Everyone in it stands on their head. Will you show us how it goes? Love, {elf}',
  },
  {
    id: 'toy-hospital',
    title: 'The toy hospital',
    locationId: 'couch',
    propIds: ['stuffed-animals', 'toilet-paper'],
    mess: 'medium',
    minutes: 4,
    steps: [
      "Wind a generous toilet paper bandage around one stuffed animal's paw.",
      'Lay the patient on a cushion, with your elf at its bedside.',
    ],
    elfNote:
      'My patient has a sprained fluff, {children}. I prescribe three cuddles and one song, taken with breakfast. Can you take over? Dr. {elf}',
  },
  {
    id: 'talking-mirror',
    title: 'The talking mirror',
    locationId: 'bathroom-mirror',
    propIds: ['sticky-notes', 'marker'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Write a few things you love about each child on sticky notes, the same number for everyone.',
      'Stick them in a ring on the mirror, at face height.',
      'Sit your elf below, clear of the sink.',
    ],
    elfNote:
      'Your mirror would not stop talking about you, {children}. On and on, all night! I wrote down what I could. Love, {elf}',
  },
  {
    id: 'door-full-of-hearts',
    title: 'A door full of hearts',
    locationId: 'bedroom-door',
    propIds: ['colored-paper', 'scissors', 'tape'],
    mess: 'medium',
    minutes: 10,
    steps: [
      'Fold a stack of colored paper and cut out a dozen big hearts.',
      'Sit your elf beside the bedroom door.',
      'Tape the hearts so that they rise from its head and spread across the door.',
    ],
    elfNote:
      'I thought about how much I like you, {children}, and then I got the hiccups. THIS came out. Hic! Love, {elf}',
  },
  {
    id: 'hug-stand',
    title: 'The hug stand',
    locationId: 'coffee-table',
    propIds: ['shoebox', 'marker'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Turn the shoebox over and write HUGS on its side. Add $100, cross it out, and write FREE.',
      'Sit your elf behind its counter.',
    ],
    elfNote:
      "Grand opening, {children}! Today's flavors: bear hug, penguin hug, and a wave for anyone not in the mood. Any grown-up can fill your order. {elf}",
  },
  {
    id: 'lonely-sock-club',
    title: 'Lonely sock club',
    locationId: 'laundry-basket',
    propIds: ['socks'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Split up five pairs of socks. Lay one of each in a circle with your elf.',
      'Leave their partners peeking out around the room.',
    ],
    elfNote:
      'These socks miss their best friends, {children}. It has been a very emotional meeting. Can you find each one its sole mate? Love, {elf}',
  },
  {
    id: 'breakfast-is-served',
    title: 'Breakfast is served',
    locationId: 'kitchen-table',
    propIds: ['mixing-bowl', 'wooden-spoon', 'dish-towel'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Lay the dish towel as a place mat, with the mixing bowl and wooden spoon as the place setting.',
      'Prop your elf next to it like a proud waiter.',
    ],
    elfNote:
      'I set the table to help out, {children}! You all look enormous to me, so I guessed the size. Could you set the rest? At your service, {elf}',
  },
  {
    id: 'thanks-mail-carrier',
    title: 'Thanks, mail carrier',
    locationId: 'front-door',
    propIds: ['envelope', 'paper', 'crayons'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Write THANK YOU on a sheet of paper, in wobbly letters that run out of room.',
      'Sit your elf beside the door with the sheet, the envelope and the crayons.',
    ],
    elfNote:
      'Someone brings the mail here with NO flying reindeer, {children}! In all weather! That hero deserves a picture. Will you draw one? Amazed, {elf}',
  },
  {
    id: 'next-adventure-bus',
    title: 'The next-adventure bus',
    locationId: 'toy-basket',
    propIds: ['shoebox', 'marker'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Draw wheels and windows on the shoebox, and write NEW FRIENDS on the front.',
      'Park it by the toys, with your elf driving and plenty of empty seats.',
    ],
    elfNote:
      'Beep beep, {children}! This bus takes outgrown toys to meet a new kid. Any passengers today? If not, I will just enjoy the horn. Driver {elf}',
  },
  {
    id: 'bedtime-for-the-shoes',
    title: 'Bedtime for the shoes',
    locationId: 'shoes',
    propIds: ['dish-towel', 'washcloth'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Fold the washcloth into a pillow and rest the toes of a spare pair of shoes on it.',
      'Tuck them in under the dish towel, and sit your elf at the bedside.',
    ],
    elfNote:
      'Shh, {children}! These two were on their feet ALL day. It took four lullabies to get them down. Can you tiptoe past? Softly, {elf}',
  },
  {
    id: 'pocket-full-of-hugs',
    title: 'Pocket full of hugs',
    locationId: 'coats',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Hang a spare coat where a child can reach it from the floor.',
      'Tuck your elf into a pocket, with its head and the note showing.',
    ],
    elfNote:
      "I stuffed every pocket with invisible hugs, {children}. Take one out whenever you need it today. They don't even get linty. Love, {elf}",
  },
  {
    id: 'high-five-station',
    title: 'High five station',
    locationId: 'wall',
    propIds: ['colored-paper', 'marker', 'tape'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Trace your hand on one sheet of colored paper, and draw a tiny hand on another.',
      'Tape both to the wall at child height, and sit your elf underneath.',
    ],
    elfNote:
      "New hallway rule, {children}: everyone who passes gets a high five, just for being here. The tiny one is mine. It's more of a low five. {elf}",
  },
  {
    id: 'dinosaurs-birthday',
    title: "Dinosaur's birthday",
    locationId: 'kitchen-table',
    propIds: ['toy-dinosaur', 'blocks', 'colored-paper', 'tape'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Roll a cone of colored paper and tape it on the dinosaur as a party hat.',
      'Stack the blocks into a cake, and seat your elf across from the guest of honor.',
    ],
    elfNote:
      "Dinosaur is 70 million today, {children}, and NOBODY remembered! Those little arms can't even clap. Will you sing with me? Love, {elf}",
  },
  {
    id: 'pep-talk-for-a-plant',
    title: 'Pep talk for a plant',
    locationId: 'houseplant',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf on the floor, gazing up at a houseplant.',
      'Lean the note against the pot.',
    ],
    elfNote:
      'This plant feels left out because the trees get all the songs, {children}. I said it has terrific leaves. Can you think of another compliment? {elf}',
  },
  {
    id: 'dream-delivery',
    title: 'Dream delivery',
    locationId: 'bedroom-door',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lay your elf beside the bedroom door, flat out with exhaustion.',
      'Slide the note halfway under the door.',
    ],
    elfNote:
      'Phew! I pushed sweet dreams under this door all night, {children}. The one with the hippo barely fit. Did any arrive? Sleepily, {elf}',
  },
  {
    id: 'waving-committee',
    title: 'The waving committee',
    locationId: 'window',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf at a low window, facing out.',
      'Raise one of its arms against the glass, or lean its whole body into the wave.',
    ],
    elfNote:
      'So far I have waved at two cars, the moon and a trash can, {children}. The trash can seemed shy. Can you get somebody to wave back? Love, {elf}',
  },
  {
    id: 'long-distance-call',
    title: 'Long-distance call',
    locationId: 'couch',
    propIds: ['paper-cups', 'family-photo'],
    mess: 'low',
    minutes: 2,
    steps: [
      "Prop up a photo of someone you don't see often.",
      'Sit your elf beside it, with a paper cup against its ear.',
    ],
    elfNote:
      'Hello? HELLO? I am trying to call someone who loves you, {children}, but this cup gets terrible reception. Could you try a real phone? Love, {elf}',
  },
  {
    id: 'thankful-chain',
    title: 'The thankful chain',
    locationId: 'kitchen-table',
    propIds: ['colored-paper', 'scissors', 'tape', 'crayons'],
    mess: 'medium',
    minutes: 10,
    steps: [
      'Cut a dozen wide strips of colored paper.',
      'Write NAPS, SYRUP and YOU on three, and tape them into the first links of a chain.',
      "Lay the chain on your elf's lap, with the spare strips and crayons nearby.",
    ],
    elfNote:
      'I made a link for each thing I am thankful for, {children}. You came right after syrup, which is a huge honor. What will you add? Love, {elf}',
  },
  {
    id: 'tea-for-a-shy-guest',
    title: 'Tea for a shy guest',
    locationId: 'under-table',
    propIds: ['mug', 'stuffed-animals', 'dish-towel'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Spread the dish towel under the table and set the empty mug on it.',
      'Seat your elf on one side, with a long-forgotten stuffed animal peeking around a table leg.',
    ],
    elfNote:
      'Look who I met at the very bottom of the toy pile, {children}! Our guest is a bit shy. Could you say hello in your softest voice? Love, {elf}',
  },
  {
    id: 'table-has-cold-feet',
    title: 'The table has cold feet',
    locationId: 'under-table',
    propIds: ['socks'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Wrap a sock around the foot of each table leg and tuck in the end. No lifting needed.',
      'Sit your elf against one leg, admiring its work.',
    ],
    elfNote:
      'This poor table has stood here barefoot ALL YEAR, {children}. Four legs and not one sock! Who else looks chilly? Warmly, {elf}',
  },
  {
    id: 'overnight-shoe-valet',
    title: 'Overnight shoe valet',
    locationId: 'shoes',
    propIds: [],
    mess: 'low',
    minutes: 3,
    steps: [
      'Pair up all the shoes and park them in a neat row.',
      'Swap left and right in every pair, so that the toes point apart.',
      'Sit your elf at the end of the row.',
    ],
    elfNote:
      'Your shoes carry you around all day, {children}, so I tidied them as a thank-you. They look a little grumpy with each other. Can you help them make up? {elf}',
  },
  {
    id: 'secret-agent-of-kindness',
    title: 'Secret agent of kindness',
    locationId: 'coats',
    propIds: ['envelope', 'sunglasses'],
    minAge: 5,
    mess: 'low',
    minutes: 3,
    steps: [
      'Seal the note in the envelope and mark it TOP SECRET.',
      'Tuck your elf among the low coats, behind the sunglasses, with the envelope.',
    ],
    elfNote:
      'Your mission, {children}: do one helpful thing today without getting caught. If questioned, say "the penguin did it." Agent {elf}',
  },
  {
    id: 'change-of-heart',
    title: 'Change of heart',
    locationId: 'coffee-table',
    propIds: ['coins', 'mug'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Lay out the coins in the shape of a heart.',
      'Sit your elf in the middle, with the empty mug nearby for collecting.',
    ],
    elfNote:
      'I went mining in the couch and struck it rich, {children}! But elves pay for everything in giggles. Who could we help with this instead? Love, {elf}',
  },
  {
    id: 'food-drive-foreman',
    title: 'Food drive foreman',
    locationId: 'kitchen-counter',
    propIds: ['paper-bags', 'marker'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Write TO SHARE on a paper bag and draw a heart on it.',
      'Stand your elf inside, with just its head showing.',
    ],
    elfNote:
      "I am packing a bag for the food bank, {children}, but they tell me they don't take elves. Could you swap me for something tastier? Love, {elf}",
  },
  {
    id: 'invisible-cocoa',
    title: 'Invisible cocoa',
    locationId: 'couch',
    propIds: ['mug', 'blanket'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Make a cozy hollow in the blanket and settle your elf in it.',
      'Put the empty mug in front of it.',
    ],
    elfNote:
      'I made you invisible cocoa, {children}. Sniff it slowly. Now blow on it slowly. Three times! It works on wobbly days, and it never spills. Love, {elf}',
  },
  {
    id: 'family-awards',
    title: 'The family awards',
    locationId: 'rug',
    propIds: ['blocks', 'colored-paper', 'scissors', 'marker'],
    mess: 'low',
    minutes: 10,
    steps: [
      'Cut a saucer-size paper medal for everyone at home.',
      'Write an award on each, such as Best Bed Hair, Loudest Laugh or Fastest Pajamas.',
      'Build a podium of blocks, and sit your elf on it with the medals.',
    ],
    elfNote:
      'Welcome to the Golden Snowflake Awards, {children}! Everyone here has won. I got Shortest Host. Speeches, please! Your host, {elf}',
  },
  {
    id: 'worry-wagon',
    title: 'The worry wagon',
    locationId: 'bedroom-door',
    propIds: ['toy-cars', 'paper', 'crayons'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Crumple one sheet of paper and load it on the biggest toy car.',
      'Park it by the bedroom door with your elf, the crayons and some blank sheets.',
    ],
    elfNote:
      'Worry pickup, {children}! Scribble one, scrunch it up and load it on. Show a grown-up first and it gets lighter. This one is mine. (Geese.) Love, {elf}',
  },
  {
    id: 'take-a-smile',
    title: 'Take a smile',
    locationId: 'fridge-door',
    propIds: ['paper', 'marker', 'scissors', 'tape'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Write FREE SMILES on a sheet of paper, and cut wide tear-off tabs along the bottom.',
      'Draw a different grin on each tab.',
      'Tape it low on the fridge, and sit your elf below with one tab over its mouth.',
    ],
    elfNote:
      'I made too many smiles, {children}, and I only have the one face. Please tear some off for people who have run out. Grinning, {elf}',
  },
  {
    id: 'breaking-news-interview',
    title: 'Breaking news interview',
    locationId: 'kitchen-table',
    propIds: ['wooden-spoon', 'family-photo'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Put out an old photo of a grown-up in the family, the younger the better.',
      'Lean the wooden spoon against your elf as a microphone.',
    ],
    elfNote:
      'BREAKING NEWS, {children}: grown-ups used to be KIDS! I am as shocked as you are. Take my microphone and ask one what they liked to play. {elf}, Snow News',
  },
  {
    id: 'applause-for-the-grown-ups',
    title: 'Applause for the grown-ups',
    locationId: 'couch',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Plump one cushion and set it in the middle of the couch like a throne.',
      'Sit your elf on the floor, facing it.',
    ],
    elfNote:
      'Did you know that nobody claps when grown-ups do the dishes, {children}? Outrageous! Sit one on this throne and go wild. Love, {elf}',
  },
  {
    id: 'love-by-numbers',
    title: 'Love by numbers',
    locationId: 'bedroom-door',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 3,
    steps: [
      'Sit your elf against the wall by the bedroom door, with the note on its lap.',
      'If a hint is needed, write out the alphabet and number it from 1 to 26.',
    ],
    elfNote:
      'This is too mushy to say out loud, {children}, so I did it in math: 25-15-21 / 1-18-5 / 12-15-22-5-4. (A is 1.) Blushing, {elf}',
    puzzle: { kind: 'code', answer: 'YOU ARE LOVED' },
  },
  {
    id: 'truly-terrible-poem',
    title: 'A truly terrible poem',
    locationId: 'book-corner',
    propIds: ['paper'],
    minAge: 7,
    mess: 'medium',
    minutes: 4,
    steps: [
      'Surround your elf with crumpled paper, like a poet after a hard night.',
      'Copy the poem with each sentence on its own line. The first letters spell the word.',
    ],
    elfNote:
      'My poem hides what I like best, {children}. Check how each line starts! "Herring is smelly. Umbrellas are not. Geese have a belly. Soup can be hot." By {elf}',
    puzzle: { kind: 'code', answer: 'HUGS' },
  },
  {
    id: 'thing-you-give-away',
    title: 'The thing you give away',
    locationId: 'bathroom-mirror',
    propIds: [],
    minAge: 4,
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf with its back to the mirror, clear of the sink.',
      'Put the note where whoever solves it will see their own face.',
    ],
    elfNote:
      "A riddle, {children}: give me away and you still have me. I am catching, but I'm not a cold. Solve it and I will appear right under your nose! Love, {elf}",
    puzzle: { kind: 'riddle', answer: 'a smile' },
  },
  {
    id: 'greatest-treasure',
    title: 'The greatest treasure',
    locationId: 'hallway-floor',
    propIds: ['sticky-notes', 'marker'],
    mess: 'medium',
    minutes: 7,
    steps: [
      'Draw arrows on ten sticky notes and lay a winding trail from the bedroom to a mirror.',
      'Stick one more on the glass that says HERE IT IS.',
      'Sit your elf at the first arrow.',
    ],
    elfNote:
      'I have found the greatest treasure in this whole home, {children}! It is priceless, it is wiggly, and it has morning hair. Follow the arrows! {elf}',
    puzzle: {
      kind: 'trail',
      answer: 'the arrows end at the mirror, and the treasure is whoever looks in',
    },
  },
  {
    id: 'hug-arithmetic',
    title: 'How many hugs?',
    locationId: 'toy-basket',
    propIds: ['stuffed-animals'],
    minAge: 8,
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf in a ring with five stuffed animals.',
      'Push two of them together, in the middle of a hug.',
    ],
    elfNote:
      'The six of us had a reunion, {children}, and everyone hugged everyone else exactly once. How many hugs was that? I lost count when somebody tickled me. Love, {elf}',
    puzzle: { kind: 'riddle', answer: '15, because 5 + 4 + 3 + 2 + 1 counts each pair once' },
  },
];
