import type { Scene } from './buildIdea';

export const CRAFT_SCENES: Scene[] = [
  {
    id: 'snowflake-factory',
    title: 'Snowflake factory',
    locationId: 'window',
    propIds: ['paper', 'scissors', 'tape'],
    mess: 'high',
    minutes: 12,
    steps: [
      'Fold and cut five big paper snowflakes, then tape them to a low window.',
      'Add one plain, uncut square.',
      'Sit your elf below in a heap of the larger scraps, and throw away the tiny ones.',
    ],
    elfNote:
      'No two snowflakes are alike, {children}. By the last one I was very tired. His name is Squarey. Can you make him a friend? Love, {elf}',
  },
  {
    id: 'flattering-self-portrait',
    title: 'Flattering self-portrait',
    locationId: 'bathroom-mirror',
    propIds: ['paper', 'crayons'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Draw your elf in crayon, with huge muscles and flowing hair. Bad drawing helps.',
      'Prop the paper by the mirror, clear of the sink, with the artist next to it.',
    ],
    elfNote:
      "I drew exactly what I saw in the mirror, {children}. It is almost like a photograph! Now you draw me. Don't forget the muscles. Modestly, {elf}",
  },
  {
    id: 'ruler-of-the-couch',
    title: 'Ruler of the couch',
    locationId: 'couch',
    propIds: ['colored-paper', 'scissors', 'tape', 'washcloth'],
    mess: 'low',
    minutes: 5,
    steps: [
      "Cut a zigzag strip of colored paper and tape it around your elf's hat as a crown.",
      'Drape the washcloth on as a royal cape, and seat your elf in the best spot.',
    ],
    elfNote:
      'Hear ye, {children}! I now rule the Kingdom of Couch. My first law: everyone must bow with a silly noise. What shall my second law be? {elf} the First',
  },
  {
    id: 'tiny-door',
    title: 'The tiny door',
    locationId: 'wall',
    propIds: ['colored-paper', 'marker', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      "Draw an arched door on colored paper, half your elf's height, with a knob and a wreath.",
      'Tape it just above the floor.',
      'Lay your elf flat on its back in front of it.',
    ],
    elfNote:
      'I drew a shortcut to the North Pole, {children}, and ran at it full speed. BONK. Do you think it needs a magic knock? Rubbing my nose, {elf}',
  },
  {
    id: 'paper-plane-pileup',
    title: 'Paper plane pileup',
    locationId: 'houseplant',
    propIds: ['paper'],
    mess: 'medium',
    minutes: 5,
    steps: [
      'Fold three paper airplanes and crumple the nose of one.',
      'Land that one in the plant, with your elf sprawled beside it.',
      'Park the other two on the floor for the morning.',
    ],
    elfNote:
      'This is your captain speaking. We have arrived at our destination, which is apparently a plant. Can you fly farther, {children}? Captain {elf}',
  },
  {
    id: 'cupcake-ballet',
    title: 'Cupcake ballet',
    locationId: 'coffee-table',
    propIds: ['cupcake-liners', 'scissors', 'tape'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Slit three cupcake liners from edge to center and snip out the middles.',
      "Tape them around your elf's waist as a tutu.",
      'Lean it against the coffee table on the tips of its toes.',
    ],
    elfNote:
      'I have been rehearsing Swan Cake, {children}. It is like Swan Lake, with more frosting. Will you do the twirls? They make me giggle. Gracefully, {elf}',
  },
  {
    id: 'snowman-in-the-kitchen',
    title: 'Snowman in the kitchen',
    locationId: 'fridge-door',
    propIds: ['colored-paper', 'scissors', 'tape'],
    mess: 'low',
    minutes: 10,
    steps: [
      'Cut saucer-size eyes, a long nose, a wide smile and a scarf from colored paper.',
      'Tape them to the fridge to make a face.',
      'Sit your elf at the bottom, looking up.',
    ],
    elfNote:
      'I built my biggest snowman ever, {children}! He is a bit square, and he seems to have swallowed your groceries. What should we name him? Love, {elf}',
  },
  {
    id: 'reindoor',
    title: 'The reindoor',
    locationId: 'bedroom-door',
    propIds: ['paper-bags', 'colored-paper', 'scissors', 'tape'],
    mess: 'medium',
    minutes: 12,
    steps: [
      'Cut two antlers from the paper bags, and big eyes and a nose from colored paper.',
      'Tape them to the outside of the bedroom door.',
      'Sit your elf proudly to one side.',
    ],
    elfNote:
      "I missed the reindeer, {children}, so I made a reinDOOR. She can't fly, but she is wonderful at swinging. Pat her nose when you go by! Love, {elf}",
  },
  {
    id: 'sir-leftovers',
    title: 'Sir Leftovers',
    locationId: 'kitchen-counter',
    propIds: ['foil', 'wooden-spoon'],
    mess: 'low',
    minutes: 4,
    steps: [
      "Press foil loosely around your elf's middle and hat to make armor.",
      'Fold another piece into a shield, and lean the wooden spoon alongside as a lance.',
    ],
    elfNote:
      'Fear not, {children}! I am a knight in shining armor, and NOT a baked potato, as some have said. Kneel and choose your knight name! Bravely, {elf}',
  },
  {
    id: 'lunch-bag-chatterbox',
    title: 'Lunch bag chatterbox',
    locationId: 'couch',
    propIds: ['paper-bags', 'crayons'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Draw a face on the folded bottom of a paper bag, with a huge mouth under the flap.',
      'Prop it beside your elf, who has its head under a cushion.',
      'Leave the crayons and a blank bag for each child.',
    ],
    elfNote:
      'I made a puppet for company, {children}, and it has talked about sandwiches for SIX HOURS. Please make it someone else to talk to. Wearily, {elf}',
  },
  {
    id: 'escaped-lion',
    title: 'Escaped lion',
    locationId: 'houseplant',
    propIds: ['paper-plate', 'crayons', 'scissors'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Cut a face-size hole in the paper plate and scribble an orange mane around it in crayon.',
      "Fit it over your elf's head.",
      'Have your elf prowl out from behind a plant.',
    ],
    elfNote:
      "ROAR! Don't panic, {children}, it's only me. I know, it is very realistic. I scared myself twice. Let's hear your roar! Love, {elf}",
  },
  {
    id: 'morning-forecast',
    title: 'The morning forecast',
    locationId: 'coffee-table',
    propIds: ['shoebox', 'paper', 'marker'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Stand the shoebox on end and draw two dials on its rim.',
      'Line the back with a paper weather map: a cloud raining socks.',
      'Sit your elf inside as the presenter.',
    ],
    elfNote:
      'Good morning, {children}! Today will be mostly silly, with scattered socks and a 90% chance of snacks. Now over to you at the window! {elf}, Channel Snow',
  },
  {
    id: 'unfinished-masterpiece',
    title: 'The unfinished masterpiece',
    locationId: 'kitchen-table',
    propIds: ['paper', 'crayons'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Draw one loopy crayon line on a sheet of paper for each child, trailing off the edge.',
      'Lay your elf face down where the last line ends.',
    ],
    elfNote:
      'This was going to be my greatest drawing ever, {children}! It is obviously a... a... zzz. Can you finish it and tell me what it was? Yawns, {elf}',
  },
  {
    id: 'polar-bear-art-show',
    title: 'Polar bear art show',
    locationId: 'wall',
    propIds: ['paper', 'tape', 'sticky-notes', 'marker'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Tape three blank sheets of paper to the wall at child height.',
      'Title them with sticky notes: Polar Bear in a Blizzard, Snowman Drinking Milk, and My House.',
      'Stand your elf below, like a gallery guide.',
    ],
    elfNote:
      'These pictures of home took me weeks, {children}. Just look at the detail! Some say they need more color. Would you care to add any? Artistically, {elf}',
  },
  {
    id: 'tree-with-no-needles',
    title: 'A tree with no needles',
    locationId: 'wall',
    propIds: ['sticky-notes', 'crayons'],
    mess: 'medium',
    minutes: 6,
    steps: [
      'Press sticky notes onto the wall in rows of one, two, three, four and five, with one more as a trunk.',
      "Stick a spare to your elf's forehead and sit it below with the crayons.",
    ],
    elfNote:
      'I grew an office tree, {children}! It needs no watering, and it is extremely organized. Can you draw an ornament on every leaf? Stickily, {elf}',
  },
  {
    id: 'road-work-ahead',
    title: 'Road work ahead',
    locationId: 'hallway-floor',
    propIds: ['tape', 'toy-cars'],
    mess: 'medium',
    minutes: 8,
    steps: [
      'Lay a tape road along the floor, with plenty of needless zigzags. Test a corner first.',
      'End it an inch from where it began.',
      'Park the toy cars at the start, with your elf as the road crew.',
    ],
    elfNote:
      'My new highway is open, {children}! It goes all the way from Here to Very Nearly Here. Would you take the first drive? Chief Engineer {elf}',
  },
  {
    id: 'handmade-antlers',
    title: 'Handmade antlers',
    locationId: 'tree',
    propIds: ['colored-paper', 'marker', 'scissors', 'tape'],
    mess: 'low',
    minutes: 6,
    steps: [
      'Trace your hand on folded colored paper and cut out the pair.',
      "Tape them to your elf's hat as antlers.",
      'Lay your elf on all fours, or on its tummy, by the tree.',
    ],
    elfNote:
      'Reindeer tryouts are today, {children}! I can prance, I can snort, and my antlers can give high fives. Trace your hands and join my herd! {elf}',
  },
  {
    id: 'elf-post-office',
    title: 'Elf post office',
    locationId: 'front-door',
    propIds: ['shoebox', 'envelope', 'paper', 'crayons'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Write ELF MAIL on the shoebox in crayon, and leave its lid ajar.',
      'Lean your elf over the edge, peering in, with paper and the envelope nearby.',
    ],
    elfNote:
      'I opened a post office four minutes ago, {children}, and STILL no mail. I have checked eleven times. Even a scribble would count! Hopefully, {elf}',
  },
  {
    id: 'paper-cousins',
    title: 'The paper cousins',
    locationId: 'coffee-table',
    propIds: ['paper', 'scissors', 'crayons'],
    mess: 'medium',
    minutes: 10,
    steps: [
      'Fold a strip of paper like a fan and cut a pointy-hatted figure whose hands touch both folds.',
      'Open the chain and stand it in a zigzag, with your elf at one end and the crayons in front.',
    ],
    elfNote:
      'My cousins came to visit, {children}! Meet Matt, Pat, Nat and Flat. They packed in a rush and forgot their faces. Could you draw some? Love, {elf}',
  },
  {
    id: 'hats-for-everything',
    title: 'Hats for everything',
    locationId: 'toy-basket',
    propIds: ['wrapping-paper', 'tape'],
    mess: 'medium',
    minutes: 10,
    steps: [
      'Roll eight cones of wrapping paper and tape them shut.',
      'Put them on toys, a doorknob, a chair and anything else with a top.',
      'Sit your elf in the middle of the crowd.',
    ],
    elfNote:
      'I felt odd being the only one with a pointy hat, {children}. Problem solved! The doorknob has never looked happier. Can you find all eight? Love, {elf}',
  },
  {
    id: 'elf-butterfly',
    title: 'The elf butterfly',
    locationId: 'curtain',
    propIds: ['colored-paper', 'tape', 'socks'],
    mess: 'low',
    minutes: 5,
    steps: [
      "Fold a sheet of colored paper like a fan, pinch the middle, and tape it to your elf's back.",
      'Prop your elf by the curtain, just out of a sock cocoon.',
    ],
    elfNote:
      'I ate one leaf and took a long nap in a sock, {children}, and LOOK what happened! Flutter around the room with me. Beautifully, {elf}',
  },
  {
    id: 'rainbow-repairs',
    title: 'Rainbow repairs',
    locationId: 'window',
    propIds: ['paper', 'crayons'],
    mess: 'low',
    minutes: 3,
    steps: [
      'Draw a big rainbow outline on paper and color in only half of one stripe.',
      'Lay it by the window, with your elf on top and the crayons lined up like tools.',
    ],
    elfNote:
      'Somebody left this rainbow out in the rain, {children}, and the colors washed off! The sky needs it back by lunch. Can you help? Repair Elf {elf}',
  },
  {
    id: 'snowman-tailor',
    title: 'The snowman tailor',
    locationId: 'kitchen-table',
    propIds: ['buttons', 'paper', 'marker'],
    mess: 'medium',
    minutes: 4,
    steps: [
      'Draw three bare, embarrassed snowmen on paper.',
      'Heap the buttons next to them, and turn your elf politely to face away.',
    ],
    elfNote:
      "Don't look, {children}! These snowmen came out without their BUTTONS. Could you get them dressed before anyone else sees? Scandalized, {elf}",
  },
  {
    id: 'forgot-the-door',
    title: 'Forgot the door',
    locationId: 'rug',
    propIds: ['bricks'],
    mess: 'high',
    minutes: 10,
    steps: [
      'Sit your elf on the rug and build a wall of bricks all the way around it, up to its chin.',
      'Leave the spare bricks outside, just beyond its reach.',
    ],
    elfNote:
      'I built my dream house, {children}! Four strong walls! I have a funny feeling I left something out. Could you add it before I need the bathroom? {elf}',
  },
  {
    id: 'pom-pom-ice-cream-stand',
    title: 'Pom-pom ice cream stand',
    locationId: 'kitchen-counter',
    propIds: ['pom-poms', 'colored-paper', 'tape', 'mug'],
    mess: 'medium',
    minutes: 7,
    steps: [
      'Roll three cones of colored paper, tape them, and stand them in the mug.',
      'Top them with pom-poms and put your elf behind the counter.',
    ],
    elfNote:
      'At last, ice cream for stuffed animals, {children}! Today we have Fuzzy Berry, Mint Lint and Sweater Swirl. Sorry, no humans. Who will you bring for a scoop? {elf}',
  },
  {
    id: 'shredded-message',
    title: 'The shredded message',
    locationId: 'kitchen-table',
    propIds: ['paper', 'marker', 'scissors'],
    minAge: 6,
    mess: 'medium',
    minutes: 5,
    steps: [
      'Write the answer below in big letters on a sheet of paper.',
      'Cut it into twelve jagged pieces and shuffle them around your elf.',
    ],
    elfNote:
      'I wrote down the funniest fact in the world, {children}, and the paper laughed so hard it fell to pieces. Can you put it back together? Love, {elf}',
    puzzle: {
      kind: 'riddle',
      answer: 'the pieces read SNOWMEN THINK EVERYTHING SMELLS LIKE CARROTS',
    },
  },
  {
    id: 'window-puzzle',
    title: 'The window puzzle',
    locationId: 'coffee-table',
    propIds: ['straws'],
    minAge: 8,
    mess: 'low',
    minutes: 3,
    steps: [
      'Lay twelve straws in a two-by-two grid, like a window with four panes.',
      'Sit your elf at one corner.',
    ],
    elfNote:
      'I built a window, {children}, but now I need two straws for stilts. Take away two and leave exactly TWO squares, with no loose ends. Architect {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'take two inside straws that meet at a right angle, which leaves one small square inside the big one',
    },
  },
  {
    id: 'flip-flop-alphabet',
    title: 'The flip-flop alphabet',
    locationId: 'book-corner',
    propIds: ['paper', 'marker'],
    minAge: 8,
    mess: 'low',
    minutes: 5,
    steps: [
      'Write A to Z along a strip of paper, and Z to A directly underneath.',
      "Drape the decoder across your elf's lap.",
    ],
    elfNote:
      'I have never told anyone this, {children}, so I built a decoder where A is Z and Z is A. Here goes: NB HLXPH QRMTOV. What a relief! Love, {elf}',
    puzzle: { kind: 'code', answer: 'MY SOCKS JINGLE' },
  },
  {
    id: 'one-line-house',
    title: 'The one-line house',
    locationId: 'kitchen-table',
    propIds: ['paper', 'crayons'],
    minAge: 7,
    mess: 'medium',
    minutes: 4,
    steps: [
      'Draw a square on paper, with an X inside and a triangle roof on top.',
      'Surround your elf with crayons and crumpled attempts.',
    ],
    elfNote:
      'To get my gingerbread license I must draw this house without lifting the crayon or going over a line twice. This is try number 58, {children}. Help! {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'start at a bottom corner, go around the square, cross to the opposite corner, go over the roof, then cross again',
    },
  },
  {
    id: 'impossible-ring',
    title: 'The impossible ring',
    locationId: 'kitchen-table',
    propIds: ['wrapping-paper', 'tape', 'marker', 'scissors'],
    minAge: 8,
    mess: 'low',
    minutes: 5,
    steps: [
      'Give a wide, foot-long strip of wrapping paper half a twist, and tape its ends into a ring.',
      'Draw a line along the middle until it meets itself, then lean the ring on your elf.',
    ],
    elfNote:
      'If you cut this ring along the line, {children}, how many rings will you get? Guess first, then try it with a grown-up. I had to lie down afterward. {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'just one, twice as long. Cut it together in the morning, and keep the scissors put away until then',
    },
  },
  {
    id: 'note-in-pictures',
    title: 'A note in pictures',
    locationId: 'fridge-door',
    propIds: ['paper', 'marker', 'tape'],
    minAge: 6,
    mess: 'low',
    minutes: 5,
    steps: [
      'On a sheet of paper, draw an eye, a bee and a leaf, then the letters N and U.',
      'Tape it low on the fridge, with your elf peeking around the corner.',
    ],
    elfNote:
      'My pencil was tired of words, {children}, so I let it draw instead. Say the pictures out loud, then send me one back! Love, {elf}',
    puzzle: { kind: 'riddle', answer: 'eye + bee + leaf + N + U, or I believe in you' },
  },
  {
    id: 'elf-laundry-day',
    title: 'Elf laundry day',
    locationId: 'wall',
    propIds: ['yarn', 'colored-paper', 'scissors', 'tape'],
    mess: 'low',
    minutes: 12,
    steps: [
      'Tape a straight length of yarn flat along a wall, above adult head height.',
      'Cut tiny shirts, hats and polka-dot shorts from colored paper and tape them to the line.',
      'Sit your elf on the floor far below.',
    ],
    elfNote:
      'I hung up my laundry, {children}, and THEN remembered that you would see my polka-dot underpants. Please admire only the hats. Pinkly, {elf}',
  },
  {
    id: 'nine-rooftops',
    title: 'Nine rooftops, four lines',
    locationId: 'kitchen-table',
    propIds: ['paper', 'crayons'],
    minAge: 9,
    mess: 'low',
    minutes: 3,
    steps: [
      'Draw several grids of nine dots on paper, three by three, with wide margins.',
      'Scribble a failed route over one grid and lean a crayon on your elf.',
    ],
    elfNote:
      'The sleigh must cross all nine rooftops in FOUR straight lines, {children}, without lifting the crayon. Reindeer hate turning. Can you plot the route? Navigator {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'go along the top row and one space past it, slant through two side dots to just below the left column, go up that column, then take the diagonal',
    },
  },
  {
    id: 'last-crayon',
    title: 'Last crayon wins',
    locationId: 'coffee-table',
    propIds: ['crayons'],
    minAge: 8,
    mess: 'low',
    minutes: 2,
    steps: [
      'Lay eleven crayons side by side in a tidy row.',
      'Seat your elf behind them, like a grand master.',
    ],
    elfNote:
      'I am undefeated, {children}! Players take turns picking up 1, 2 or 3 crayons, and whoever gets the last one wins. Go first against a grown-up. Can you find my secret? {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'take three first. After that, take enough to make four with whatever the other player just took',
    },
  },
];
