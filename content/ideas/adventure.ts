import type { Scene } from './buildIdea';

export const ADVENTURE_SCENES: Scene[] = [
  {
    id: 'zipline',
    title: 'Zipline',
    locationId: 'wall',
    propIds: ['paper', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Tear three wide strips of paper and tape them flat along the wall, end to end, in one long downhill line.',
      'Tape your elf to the wall near the low end, with its hands on the strip and its legs swept back.',
    ],
    elfNote:
      'WHEEEEEEE, {children}! EEEEEE... eee... oh. I seem to have stopped. Could you blow very hard to get me going again? Hanging in there, {elf}',
  },
  {
    id: 'pirates-of-the-laundry',
    title: 'Pirates of the laundry',
    locationId: 'laundry-basket',
    propIds: ['wooden-spoon', 'socks'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Stand the wooden spoon in the laundry as a mast, with a sock on top for a flag.',
      'Put your elf at the bow, on a heap of single socks.',
    ],
    elfNote:
      "Arrr, {children}! Ever wonder where the missing socks go? 'Twas ME! Climb aboard and give me your fiercest pirate growl. Captain {elf} Lintbeard",
  },
  {
    id: 'rocket-to-the-moon',
    title: 'Rocket to the moon',
    locationId: 'window',
    propIds: ['cardboard-tube', 'colored-paper', 'tape'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Tape a cone of colored paper on top of the cardboard tube, and two fins at the bottom.',
      "Tape the rocket to your elf's back and aim it at the window.",
    ],
    elfNote:
      'I am off to see if the moon is cheese, {children}! One problem: I only know how to count UP. Can you do the countdown? Commander {elf}',
  },
  {
    id: 'summit-of-mount-pillow',
    title: 'The summit of Mount Pillow',
    locationId: 'rug',
    propIds: ['pillows', 'socks'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Heap three or four pillows in the middle of the floor.',
      'Lay your elf just short of the top, with a sock as its flag.',
    ],
    elfNote:
      'Many have tried to climb this mountain, {children}. None has stayed awake to the top. But I am different. I am strong. I am... so... comfy... {elf}',
  },
  {
    id: 'floor-is-syrup',
    title: 'The floor is syrup',
    locationId: 'couch',
    propIds: ['pillows'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Lay a path of pillows across a carpet or rug, away from hard corners.',
      'Strand your elf on the couch at the far end.',
    ],
    elfNote:
      "STOP, {children}! At home we don't play The Floor Is Lava. We play The Floor Is SYRUP. Cross on the pancakes and save me! Stranded, {elf}",
  },
  {
    id: 'dinosaur-rodeo',
    title: 'Dinosaur rodeo',
    locationId: 'rug',
    propIds: ['toy-dinosaur'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Stand the dinosaur in the middle of the rug.',
      'Sit or drape your elf on its back, facing the tail.',
    ],
    elfNote:
      'Yee-haw, {children}! I tamed this wild beast all by myself. Strange animal, though. Long pointy nose and no eyes at all. Giddyup! Sheriff {elf}',
  },
  {
    id: 'camping-in-a-good-book',
    title: 'Camping in a good book',
    locationId: 'book-corner',
    propIds: ['books', 'socks', 'stuffed-animals'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Stand a big picture book on its edges like a tent.',
      'Slide your elf into a sock sleeping bag and lay it inside.',
      'Have the largest stuffed animal loom over the roof.',
    ],
    elfNote:
      "I love camping, {children}. The fresh air! The story on the ceiling! And the ranger says there are no wild animals for miles. What's that breathing? {elf}",
  },
  {
    id: 'ice-fishing',
    title: 'Ice fishing',
    locationId: 'hallway-floor',
    propIds: ['paper', 'colored-paper', 'wooden-spoon', 'socks'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Tear a hole in a sheet of white paper and lay it down as ice.',
      'Tear three big fish from colored paper and line them up behind your elf.',
      'Give your elf the wooden spoon as a rod, with a sock on the end.',
    ],
    elfNote:
      "Six hours on the ice, {children}, and all I caught was a sockeye. I don't think there is a single fish in this lake. Do you see any? Love, {elf}",
  },
  {
    id: 'shoebox-bobsled',
    title: 'Shoebox bobsled',
    locationId: 'couch',
    propIds: ['shoebox', 'stuffed-animals'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Lean a couch cushion from the seat to the floor.',
      'Set the shoebox at the bottom, packed with stuffed animals.',
      'Leave your elf face down at the top of the slope.',
    ],
    elfNote:
      'A new team record, {children}! My job was to push and then jump in. I did one of those things perfectly. Can you send us down again? Love, {elf}',
  },
  {
    id: 'silver-skating-rink',
    title: 'The silver skating rink',
    locationId: 'coffee-table',
    propIds: ['foil', 'tape'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Smooth a sheet of foil over the table and tape down its edges.',
      'Trace wild swirls in it with a fingertip.',
      'Sprawl your elf where the swirls end.',
    ],
    elfNote:
      'That was a triple twirl with a bottom landing, {children}, and I MEANT to do it. Judges, your scores out of ten, please! Love, {elf}',
  },
  {
    id: 'jungle-expedition',
    title: 'Jungle expedition',
    locationId: 'houseplant',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Tuck your elf deep among the leaves of a houseplant.',
      'Part them just enough to show its face.',
    ],
    elfNote:
      "Explorer's diary: I have been lost in this jungle for hours. I keep passing the same leaf. If you find this, {children}, make a monkey noise to guide me out. {elf}",
  },
  {
    id: 'take-me-to-your-breakfast',
    title: 'Take me to your breakfast',
    locationId: 'kitchen-table',
    propIds: ['colander', 'paper-plate'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf on the paper plate.',
      'Tip the colander over it like the hatch of a flying saucer, with its face showing.',
    ],
    elfNote:
      'Beep boop, {children}! I come in peace from Planet Noodle. My ship is full of holes, so I may stay a while. Please explain this Earth thing called "toes." {elf}',
  },
  {
    id: 'blanket-cave',
    title: 'The blanket cave',
    locationId: 'under-table',
    propIds: ['blanket', 'paper', 'crayons'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Clear the table and drape the blanket over it, leaving one side wide open.',
      'Draw stick-figure reindeer on paper, and put them inside with your elf and the crayons.',
    ],
    elfNote:
      'I have discovered ancient cave paintings, {children}! Experts say they are nearly nine HOURS old. Crawl in and add your own. Professor {elf}',
  },
  {
    id: 'let-down-your-hair',
    title: 'Let down your hair',
    locationId: 'toy-basket',
    propIds: ['blocks', 'toilet-paper', 'toy-dinosaur'],
    mess: 'medium',
    minutes: 6,
    steps: [
      'Build a wide, knee-high tower of blocks and sit your elf on top.',
      'Rest one end of a length of toilet paper on its head, and let the rest tumble to the floor.',
      'Stand the dinosaur at the bottom.',
    ],
    elfNote:
      'I let down my long, lovely, two-ply hair, {children}, and THIS is who showed up. I was expecting someone with longer arms. Rescue me! {elf}',
  },
  {
    id: 'backup-sleigh',
    title: 'The backup sleigh',
    locationId: 'hallway-floor',
    propIds: ['toy-cars', 'slipper'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Line up the toy cars in pairs, like a team of reindeer.',
      "Put the slipper behind them, with your elf in the driver's seat.",
    ],
    elfNote:
      'On, Honker! On, Bumper! On, Skidder and Steve! The reindeer have the night off, {children}, so I am training spares. Can you name the rest? {elf}',
  },
  {
    id: 'elf-bowling',
    title: 'Elf bowling',
    locationId: 'hallway-floor',
    propIds: ['paper-cups', 'ball'],
    mess: 'high',
    minutes: 4,
    steps: [
      'Stack six paper cups in a pyramid, and scatter six more on their sides.',
      'Lay your elf among the fallen ones, with a cup on its head.',
      'Leave the ball right next to it.',
    ],
    elfNote:
      'STRIKE! A tip for your turn, {children}: it turns out you are supposed to let go of the ball. Seeing stars, {elf}',
  },
  {
    id: 'parachute-practice',
    title: 'Parachute practice',
    locationId: 'tree',
    propIds: ['washcloth', 'paper', 'marker'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Draw a big target on paper and lay it on the floor, far from the tree.',
      'Spread the washcloth over a low branch, and wedge your elf in just beneath it.',
    ],
    elfNote:
      'Missed it by THAT much, {children}. In my defense, the tree jumped out at me. Can you land on the target in three hops? Prickly, {elf}',
  },
  {
    id: 'chair-airlines',
    title: 'Chair Airlines',
    locationId: 'kitchen-chair',
    propIds: [],
    mess: 'low',
    minutes: 2,
    steps: [
      'Line up the chairs one behind another, like seats on a plane.',
      'Put your elf in the front one.',
    ],
    elfNote:
      'Welcome aboard Chair Air, {children}! We will be cruising at a height of eighteen inches. Arms out for takeoff! Where are we flying today? Pilot {elf}',
  },
  {
    id: 'slipperiest-climb',
    title: 'The slipperiest climb',
    locationId: 'wall',
    propIds: ['ruler', 'tape'],
    minAge: 8,
    mess: 'low',
    minutes: 2,
    steps: [
      'Stand a 12-inch ruler on the floor and tape it to the wall.',
      'Tape your elf a little way up it, like a mountaineer.',
    ],
    elfNote:
      'This cliff is 12 inches high, {children}. Each night I climb 3 inches, and each day I nap and slide down 2. On which night do I reach the top? It is not 12! {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'the tenth night. It starts that night at 9 inches and reaches the top before it can slide',
    },
  },
  {
    id: 'flying-carpet',
    title: 'The flying carpet',
    locationId: 'rug',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf at the very front edge of a rug or mat.',
      'Tip it forward, like a racer.',
    ],
    elfNote:
      'I have said every magic word I know, {children}, and this carpet will NOT fly. Abracadabra. Please. Macaroni. Hop on and try one of yours! Grounded, {elf}',
  },
  {
    id: 'lowest-tightrope',
    title: 'The lowest tightrope',
    locationId: 'hallway-floor',
    propIds: ['tape', 'wooden-spoon'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Press a long, straight line of tape flat to the floor, near the wall.',
      'Prop your elf halfway along it, with the wooden spoon as a balancing pole.',
    ],
    elfNote:
      'Silence, please, {children}! I am ZERO feet above the ground, with no net! Do you dare to follow me, heel to toe? The Fearless {elf}',
  },
  {
    id: 'deep-sea-diver',
    title: 'Deep-sea diver',
    locationId: 'coffee-table',
    propIds: ['mitten', 'socks', 'sunglasses'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Lay your elf on its tummy under the coffee table, with the sunglasses as a diving mask.',
      'Surround it with sock eels and a mitten octopus.',
    ],
    elfNote:
      'Blub blub, {children}! I have found the rare woolly eel, and an octopus that is several legs short. Puff out your cheeks and swim down to see! Diver {elf}',
  },
  {
    id: 'laser-maze',
    title: 'The laser maze',
    locationId: 'hallway-floor',
    propIds: ['tape', 'ball', 'mug'],
    mess: 'high',
    minutes: 10,
    steps: [
      'Crisscross a stretch of floor with strips of tape, pressed flat.',
      'Balance the ball on the mug at the far end, like a museum jewel.',
      'Stick your elf to the very first strip.',
    ],
    elfNote:
      'I was after the Great Bouncy Diamond, {children}, and I got almost four inches. Can you reach it without stepping on a laser? Master Spy {elf}',
  },
  {
    id: 'yetis-footprints',
    title: "The yeti's footprints",
    locationId: 'hallway-floor',
    propIds: ['paper', 'scissors', 'tape', 'stuffed-animals'],
    mess: 'high',
    minutes: 12,
    steps: [
      'Cut eight enormous footprints from paper and tape them flat in a trail around a corner.',
      'Sit your smallest stuffed animal on the last print.',
      'Lay your elf at the first one, inspecting it.',
    ],
    elfNote:
      'YETI tracks, {children}! Judging by the feet, it is twelve feet tall and very fierce. You go first. I will guard this end. Trembling, {elf}',
    puzzle: { kind: 'trail', answer: 'the giant prints lead to the very smallest stuffed animal' },
  },
  {
    id: 'x-marks-the-spot',
    title: 'X marks the spot',
    locationId: 'couch',
    propIds: ['paper', 'marker', 'tape'],
    minAge: 5,
    mess: 'low',
    minutes: 7,
    steps: [
      'Sketch your home on paper as a map, with Toothbrush Bay, Snack Harbor and an X on the Cushion Mountains.',
      'Hide your elf behind a couch cushion, and mark the cushion with a tape X.',
      'Leave the map and the note by the bedroom door.',
    ],
    elfNote:
      'I buried the most precious thing I could think of, {children}. Then I realized it is hard to dig yourself up. Follow the map! Your treasure, {elf}',
    puzzle: {
      kind: 'trail',
      answer: 'the map leads to the couch, where your elf is behind the cushion with the X',
    },
  },
  {
    id: 'three-riddle-hunt',
    title: 'The three-riddle hunt',
    locationId: 'bathtub',
    propIds: ['sticky-notes', 'marker'],
    minAge: 5,
    mess: 'low',
    minutes: 8,
    steps: [
      'On the table, leave a sticky note: I HUM ALL DAY AND I ALWAYS HAVE A COLD.',
      'On the fridge, leave another: THE CLEANER YOU GET, THE DIRTIER I GET.',
      'Sit your elf in the dry tub or shower, and leave its note by the bedroom door.',
    ],
    elfNote:
      'Three riddles stand between us, {children}. Here is the first: I have four legs and come to every meal, but I never take a bite. Go! Love, {elf}',
    puzzle: { kind: 'trail', answer: 'the table, then the fridge, then the tub or shower' },
  },
  {
    id: 'runaway-letters',
    title: 'The runaway letters',
    locationId: 'curtain',
    propIds: ['sticky-notes', 'marker'],
    minAge: 6,
    mess: 'medium',
    minutes: 6,
    steps: [
      'Write C, U, R, T, A, I and N on seven sticky notes, and scatter them around the home at child height.',
      'Hide your elf completely behind a curtain, and leave the note at breakfast.',
    ],
    elfNote:
      'I wrote down where I was hiding, {children}, but the word tripped and all seven letters ran off. Round them up and put them in order! Waiting, {elf}',
    puzzle: { kind: 'trail', answer: 'the seven letters spell CURTAIN' },
  },
  {
    id: 'who-wrapped-the-elf',
    title: 'Who wrapped the elf?',
    locationId: 'toy-basket',
    propIds: ['toilet-paper', 'stuffed-animals', 'sticky-notes', 'marker'],
    minAge: 8,
    mess: 'medium',
    minutes: 7,
    steps: [
      'Wind your elf in toilet paper, and line up three stuffed animals as suspects.',
      "Give each a numbered sticky note. 1: IT WAS 3. 2: IT WASN'T ME. 3: NUMBER 1 IS FIBBING.",
    ],
    elfNote:
      'Someone wrapped me up while I napped, {children}! One of these three did it, and only ONE is telling the truth. Crack the case! Muffled, {elf}',
    puzzle: { kind: 'riddle', answer: 'suspect 2. Only suspect 3 is telling the truth' },
  },
  {
    id: 'program-the-robot',
    title: 'Program the robot',
    locationId: 'shoes',
    propIds: ['paper', 'marker'],
    minAge: 7,
    mess: 'low',
    minutes: 6,
    steps: [
      'Walk from the bedroom to the shoes in child-size steps, writing each move on paper: FORWARD 6, TURN LEFT.',
      'Slip in one command that says WIGGLE 3.',
      'Hide your elf in a spare boot, and leave the program and the note at the start.',
    ],
    elfNote:
      'BEEP. Good morning, {children}. Robot mode is now ON. Run this program exactly to locate one (1) elf. Robot voice required. End of message. {elf}',
    puzzle: { kind: 'trail', answer: 'the program ends at the shoes by the front door' },
  },
  {
    id: 'letters-in-the-snow',
    title: 'Letters in the snow',
    locationId: 'tree',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 3,
    steps: [
      'Sit your elf on the floor behind the tree.',
      'Leave the note at breakfast. Crossing out each SNOW leaves the message.',
    ],
    elfNote:
      'It snowed all over my note, {children}! Shovel it off to find me: BESNOWHISNOWND TSNOWHE TRSNOWESNOWE. Brr! {elf}',
    puzzle: { kind: 'code', answer: 'BEHIND THE TREE' },
  },
  {
    id: 'river-crossing',
    title: 'The river crossing',
    locationId: 'rug',
    propIds: ['dish-towel', 'slipper', 'stuffed-animals', 'toy-dinosaur', 'blocks'],
    minAge: 8,
    mess: 'low',
    minutes: 4,
    steps: [
      'Lay the dish towel down as a river, with your elf in a slipper boat.',
      'On one bank, put the dinosaur, a stuffed animal to play Fluffy, and a block as the cake.',
    ],
    elfNote:
      'My boat holds me and one more, {children}. If I leave them alone, Dinosaur tickles Fluffy, and Fluffy eats the cake. How do I get all three across? Skipper {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'take Fluffy over and row back. Take the dinosaur over and bring Fluffy back. Take the cake over, then return for Fluffy',
    },
  },
  {
    id: 'spys-postcard',
    title: "The spy's postcard",
    locationId: 'front-door',
    propIds: ['envelope'],
    minAge: 8,
    mess: 'low',
    minutes: 3,
    steps: [
      'Tuck your elf out of sight near the front door, clear of its swing.',
      'Leave the note at breakfast, in an envelope marked NOTHING SUSPICIOUS.',
    ],
    elfNote:
      'Spies read only the first word of each sentence, {children}. "Look at this weather. Near perfect. The penguins say hi. Front row seats were sold out. Door prizes too." {elf}',
    puzzle: { kind: 'code', answer: 'LOOK NEAR THE FRONT DOOR' },
  },
];
