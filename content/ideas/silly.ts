import type { Scene } from './buildIdea';

export const SILLY_SCENES: Scene[] = [
  {
    id: 'snow-angel',
    title: 'Snow angel',
    locationId: 'rug',
    propIds: ['paper'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Tear three sheets of paper into palm-size pieces and spread them in a drift.',
      'Lay your elf on its back in the middle.',
      'Sweep the paper away from its arms and legs to make wings and a skirt.',
    ],
    elfNote:
      'No snow in the living room, {children}? I fixed that. Lie down next to me and flap, flap, flap! Love, {elf}',
  },
  {
    id: 'stuck-in-a-sock',
    title: 'Stuck in a sock',
    locationId: 'bedroom-door',
    propIds: ['socks'],
    mess: 'low',
    minutes: 1,
    steps: [
      'Slide your elf into a long sock, right up to its chin.',
      'Lay it beside the bedroom door, as if it wriggled all the way there.',
    ],
    elfNote:
      'I tried on ONE sock, {children}, and now I am a caterpillar. It took all night to wiggle here. Show me your best wiggle! Love, {elf}',
  },
  {
    id: 'underwear-ornaments',
    title: 'Underwear ornaments',
    locationId: 'tree',
    propIds: ['underwear'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Drape five or six pairs of clean underwear over the low branches.',
      'Sit your elf underneath, wearing one more pair on its head.',
    ],
    elfNote:
      'I found a whole drawer of fancy hats, {children}! They even have holes for my ears. The spares look lovely on the tree. Proudly, {elf}',
  },
  {
    id: 'toilet-paper-snowman',
    title: 'Toilet paper snowman',
    locationId: 'hallway-floor',
    propIds: ['toilet-paper', 'colored-paper', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Stack three rolls of toilet paper against the wall.',
      'Tear two big eyes, a nose and a scarf from colored paper and tape them on.',
      'Stand your elf beside its tall new friend.',
    ],
    elfNote:
      'Meet Sir Rolls-a-Lot, {children}. He will never melt, but he gets very nervous near the bathroom. Love, {elf}',
  },
  {
    id: 'gift-wrapping-accident',
    title: 'Gift-wrapping accident',
    locationId: 'tree',
    propIds: ['wrapping-paper', 'tape'],
    mess: 'medium',
    minutes: 4,
    steps: [
      'Roll your elf in wrapping paper, with its face and feet poking out, and close it with tape.',
      'Lay it under the tree among a few big, crumpled scraps.',
    ],
    elfNote:
      'I was practicing my wrapping, {children}, and I am better at it than I thought. Also, my nose itches. A little help? From {elf} (inside)',
  },
  {
    id: 'mustaches-for-everyone',
    title: 'Mustaches for everyone',
    locationId: 'coffee-table',
    propIds: ['family-photo', 'colored-paper', 'scissors', 'tape'],
    mess: 'low',
    minutes: 7,
    steps: [
      'Cut a curly paper mustache for each face in a family photo, plus one.',
      'Tape them to the front of the frame, so that the print stays clean.',
      'Give your elf the biggest mustache and sit it alongside.',
    ],
    elfNote:
      'Good morning, {children}. I am Mr. Whiskers, a total stranger. I have never heard of this charming {elf}. What a handsome family!',
  },
  {
    id: 'fridge-is-alive',
    title: 'The fridge is alive',
    locationId: 'fridge-door',
    propIds: ['googly-eyes', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Tape a big pair of googly eyes to the fridge, and smaller pairs to the cabinets around it.',
      'Sit your elf on the floor, facing the fridge, in mid-conversation.',
    ],
    elfNote:
      "This is Gerald, {children}. He hums all night because he doesn't know the words. Can you teach him a song? Love, {elf}",
  },
  {
    id: 'shoe-express',
    title: 'The shoe express',
    locationId: 'shoes',
    propIds: [],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Line up shoes heel to toe along the wall, led by one that nobody needs today.',
      'Sit your elf in the front shoe as the driver.',
    ],
    elfNote:
      'All aboard the shoe-shoe train, {children}! Next stops: Heel Hill, Lace Lake and Toe Town. Tickets cost one loud toot. Conductor {elf}',
  },
  {
    id: 'enormous-sneeze',
    title: 'The enormous sneeze',
    locationId: 'couch',
    propIds: ['tissue-box'],
    mess: 'high',
    minutes: 3,
    steps: [
      'Pull out a dozen tissues and fling them in a fan across the couch and floor.',
      'Put the box at the point of the fan.',
      'Tip your elf over backward behind it, feet in the air.',
    ],
    elfNote:
      'Ah... ah... AH... JINGLE-CHOO! Pardon me, {children}. Small elf, big sneeze. What does your silliest sneeze sound like? Sniffles, {elf}',
  },
  {
    id: 'dinosaur-dentist',
    title: 'Dinosaur dentist',
    locationId: 'bathroom-mirror',
    propIds: ['toy-dinosaur', 'toothbrush', 'washcloth'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Stand the dinosaur near the mirror, clear of the sink, with a washcloth draped on as a bib.',
      "Lean the toothbrush between your elf and the dinosaur's mouth.",
    ],
    elfNote:
      'My patient has not brushed for 66 million years, {children}. We may be here a while. Open wide and say ROAR! Dr. {elf}',
  },
  {
    id: 'headfirst-in-the-couch',
    title: 'Headfirst in the couch',
    locationId: 'couch',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Push your elf headfirst between two couch cushions.',
      'Leave both legs sticking straight up, with the note beside them.',
    ],
    elfNote:
      'Mmf mmf MMF, {children}! (That means: I saw a crumb and I went for it.) Mmf mmf, {elf}',
  },
  {
    id: 'worlds-worst-hider',
    title: "World's worst hider",
    locationId: 'curtain',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lay your elf on the floor with only its head behind the curtain.',
      'Leave all the rest of it in plain view.',
    ],
    elfNote:
      "You will NEVER find me, {children}. I am the hide-and-seek champion of the North Pole. Those are somebody else's legs. Invisibly, {elf}",
  },
  {
    id: 'pots-and-pans-band',
    title: 'Pots and pans band',
    locationId: 'under-table',
    propIds: ['saucepan', 'wooden-spoon', 'stuffed-animals'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Turn the saucepan upside down under the table and lean the wooden spoon on it.',
      'Sit your elf behind the drum, with a row of stuffed animals as fans.',
    ],
    elfNote:
      'We are The Rolling Scones, {children}, and we had to whisper our whole concert. Will you play the loud part? Rock on, {elf}',
  },
  {
    id: 'midnight-hair-salon',
    title: 'Midnight hair salon',
    locationId: 'bathroom-mirror',
    propIds: ['hairbrush', 'stuffed-animals', 'dish-towel'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Brush the fur of the fluffiest stuffed animal straight up.',
      'Sit it facing the mirror, with the dish towel as a cape.',
      'Lean your elf behind it with the hairbrush.',
    ],
    elfNote:
      'Welcome to Salon {elf}! This style is called The Sleigh Ride With No Hat. I have an opening after breakfast, {children}. Feeling brave?',
  },
  {
    id: 'beach-day',
    title: 'Beach day',
    locationId: 'window',
    propIds: ['sunglasses', 'washcloth'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Spread the washcloth like a beach towel on the floor by a window.',
      'Lay your elf on it, with the sunglasses over its face.',
    ],
    elfNote:
      'It is ABOVE FREEZING in here, {children}! What a heat wave. Please wake me if you hear the ice cream truck. Toastily, {elf}',
  },
  {
    id: 'taped-to-the-wall',
    title: 'Taped to the wall',
    locationId: 'wall',
    propIds: ['tape', 'toy-dinosaur'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Fix your elf to the wall at knee height with two long strips of tape.',
      'Stand the dinosaur below, with the roll around its tail.',
    ],
    elfNote:
      'The dinosaur asked if I wanted to stick around, {children}. I said yes. I should have asked more questions. Love, {elf}',
  },
  {
    id: 'runaway-roll',
    title: 'Runaway roll',
    locationId: 'hallway-floor',
    propIds: ['toilet-paper'],
    mess: 'high',
    minutes: 3,
    steps: [
      'Unroll toilet paper from the bathroom along the edge of the hall, with a few swerves.',
      "At the end, poke your elf's legs into the roll and tip it on its side.",
    ],
    elfNote:
      'Good news, {children}: I invented a new way to travel! Bad news: I did not invent brakes. Dizzily, {elf}',
  },
  {
    id: 'bad-case-of-the-bows',
    title: 'A bad case of the bows',
    locationId: 'couch',
    propIds: ['gift-bows', 'washcloth'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Tuck your elf under the washcloth on the couch.',
      'Pile gift bows all over it, with one on its hat.',
    ],
    elfNote:
      'I woke up with bow pox, {children}! The only cure is seeing someone hop on one foot and quack. Please hurry. Decoratively, {elf}',
  },
  {
    id: 'staring-contest',
    title: 'Staring contest',
    locationId: 'bathroom-mirror',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf nose to nose with its reflection, clear of the sink.',
      'Lean it forward a little, as if it means business.',
    ],
    elfNote:
      "Can't talk, {children}. Staring contest. Nine hours so far. This other elf is very talented, and SO good-looking. You're next! {elf}",
  },
  {
    id: 'hung-out-to-dry',
    title: 'Hung out to dry',
    locationId: 'towel-bar',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Slide a towel along the bar to make a gap.',
      "Drape your elf over the bar on its tummy, or tuck it into the towel's fold.",
    ],
    elfNote:
      'I took a shortcut through a cloud, {children}. Did you know those things are full of RAIN? Blow on me, please. Damply, {elf}',
  },
  {
    id: 'backward-day',
    title: 'Backward day',
    locationId: 'kitchen-chair',
    propIds: [],
    mess: 'low',
    minutes: 2,
    steps: [
      'Turn every chair to face away from the table.',
      'Sit your elf on one, facing the backrest.',
    ],
    elfNote:
      'Love, {elf}. It is Backward Day! Can you walk to breakfast in reverse? Good night, {children}!',
  },
  {
    id: 'mitten-chicken',
    title: 'Mitten chicken',
    locationId: 'kitchen-table',
    propIds: ['mitten', 'colored-paper', 'tape'],
    mess: 'low',
    minutes: 4,
    steps: [
      "Pull the mitten over your elf's hat, so that it flops like a rooster's comb.",
      'Fold a big paper beak and tape it to the cuff.',
      'Prop your elf in the middle of the table.',
    ],
    elfNote:
      'COCK-A-DOODLE-DOO, {children}! This home had no rooster, so I took the job. Am I doing it right? Show me how! Clucks, {elf}',
  },
  {
    id: 'waiting-for-it-to-hatch',
    title: 'Waiting for it to hatch',
    locationId: 'toy-basket',
    propIds: ['ball', 'blanket'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Coil the blanket into a nest and settle the ball inside.',
      'Sit your elf on top, leaning against the toy basket.',
    ],
    elfNote:
      'Shh, {children}! I found a giant egg and I am keeping it warm. It already bounced once. What do you think will hatch? Love, {elf}',
  },
  {
    id: 'one-sniff-too-many',
    title: 'One sniff too many',
    locationId: 'shoes',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      "Tip a grown-up's biggest shoe on its side.",
      'Lay your elf flat on its back next to the opening.',
    ],
    elfNote:
      "I wondered what a grown-up's shoe smells like, {children}. Now I know. Tell the reindeer I was brave. Fan me, please! Faintly, {elf}",
  },
  {
    id: 'dry-swimming-lesson',
    title: 'Dry swimming lesson',
    locationId: 'bathtub',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Check that the tub or shower floor is completely dry.',
      'Lay your elf on its tummy at one end, with its arms out if they move.',
    ],
    elfNote:
      'I have been swimming all night, {children}, and I have not moved one inch. Is this pool missing something? Splashlessly, {elf}',
  },
  {
    id: 'sack-race',
    title: 'Sack race',
    locationId: 'hallway-floor',
    propIds: ['paper-bags', 'stuffed-animals', 'tape'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Press a strip of tape to the floor as a finish line.',
      'Roll down three paper bags. Stand your elf in one and a stuffed animal in each of the others.',
      'Point the animals at the line, and your elf the opposite way.',
    ],
    elfNote:
      'I am so far ahead that I can\'t even SEE the others, {children}! Why is everyone shouting "turn around"? Hoppily, {elf}',
  },
  {
    id: 'indoor-snowball-fight',
    title: 'Indoor snowball fight',
    locationId: 'rug',
    propIds: ['paper', 'pillows', 'stuffed-animals'],
    mess: 'high',
    minutes: 7,
    steps: [
      'Crumple fifteen sheets of paper into big snowballs.',
      'Stand two pillows up as forts, with your elf behind one and the stuffed animals behind the other.',
      'Scatter half the snowballs and pile up the rest for the morning.',
    ],
    elfNote:
      'They look cuddly, {children}, but they have AMAZING aim. Grab a snowball and join my team. Duck! Love, {elf}',
  },
  {
    id: 'rush-hour',
    title: 'Rush hour',
    locationId: 'hallway-floor',
    propIds: ['toy-cars'],
    mess: 'medium',
    minutes: 4,
    steps: [
      'Line up every toy car bumper to bumper along the wall.',
      'Lay your elf across the road at the very front, fast asleep.',
    ],
    elfNote:
      'I found the perfect spot for a nap, {children}. So flat! So roomy! I do wonder what all that honking is about. Zzz, {elf}',
  },
  {
    id: 'beard-in-training',
    title: 'Beard in training',
    locationId: 'bathroom-mirror',
    propIds: ['cotton-balls', 'paper', 'tape'],
    mess: 'medium',
    minutes: 7,
    steps: [
      'Tear a paper triangle twice as long as your elf and cover it with cotton balls on rolls of tape.',
      "Tape the beard under your elf's chin and sit it by the mirror, clear of the sink.",
    ],
    elfNote:
      'I wished on a star for a little beard, {children}. Nothing happened, so I wished on forty more. Be honest: does it show? Fluffily, {elf}',
  },
  {
    id: 'tinsel-superstar',
    title: 'Tinsel superstar',
    locationId: 'coffee-table',
    propIds: ['tinsel', 'hairbrush', 'scissors'],
    mess: 'medium',
    minutes: 4,
    steps: [
      'Cut a piece of tinsel no longer than your hand and perch it on your elf as a wig.',
      'Sit your elf center stage, with the hairbrush as a microphone.',
    ],
    elfNote:
      'Thank you, thank you very much, {children}. I only sing wrap music. Take the microphone, the next verse is yours! The one and only {elf}',
  },
  {
    id: 'helpful-labels',
    title: 'Helpful labels',
    locationId: 'kitchen-chair',
    propIds: ['sticky-notes', 'marker'],
    minAge: 5,
    mess: 'medium',
    minutes: 6,
    steps: [
      'Write wrong labels on sticky notes: BOTTOM HOLDER for a chair, FOOD CLOSET for the fridge, WALL HOLE for a window.',
      'Stick them up, along with any others you can think of.',
      'Sit your elf on the chair, labeled GENIUS.',
    ],
    elfNote:
      'I have been studying human words, {children}, and I believe I got every one right. What shall we call your elbow? Professor {elf}',
  },
  {
    id: 'laundry-volcano',
    title: 'Laundry volcano',
    locationId: 'laundry-basket',
    propIds: [],
    mess: 'high',
    minutes: 2,
    steps: [
      'Toss an armful of clean laundry in a ring around the basket.',
      'Heap the rest into a peak and plant your elf in the top, up to its waist.',
    ],
    elfNote:
      'Stand back, {children}! Mount Washmore has erupted! I only poked it a little. How many shirts can you toss back in the crater? Love, {elf}',
  },
  {
    id: 'mislabeled-bags',
    title: 'Every label is wrong',
    locationId: 'hallway-floor',
    propIds: ['paper-bags', 'socks', 'blocks', 'marker'],
    minAge: 9,
    mess: 'low',
    minutes: 5,
    steps: [
      'Label three paper bags SOCKS, BLOCKS and BOTH.',
      'Put two blocks in SOCKS, a sock and a block in BLOCKS, and two socks in BOTH.',
      'Fold the tops down and stand your elf behind them.',
    ],
    elfNote:
      'I labeled three bags, {children}, and got ALL THREE wrong. A personal best! Pull one thing from one bag, without peeking. Now can you fix every label? {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'pull from BOTH. A sock means it holds only socks, so BLOCKS must be the mix and SOCKS holds the blocks',
    },
  },
];
