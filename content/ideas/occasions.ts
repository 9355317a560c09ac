import type { IdeaDefinition } from './buildIdea';

export const OCCASION_IDEAS: IdeaDefinition[] = [
  {
    id: 'special-delivery',
    title: 'Special delivery',
    category: 'adventure',
    occasion: 'arrival',
    locationId: 'front-door',
    propIds: ['shoebox', 'marker', 'washcloth'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Address the shoebox to your family, from the North Pole. Add a THIS WAY UP arrow that points down.',
      'Line it with the washcloth and put your elf in, with its feet poking out from under the lid.',
      'Leave it just inside the front door.',
    ],
    elfNote:
      'Hello, {children}! My name is {elf}, and I mailed myself here to meet you. May I stay a while? Look for me somewhere new each morning!',
  },
  {
    id: 'surprise-welcome-party',
    title: 'Surprise welcome party',
    category: 'silly',
    occasion: 'arrival',
    locationId: 'kitchen-table',
    propIds: ['colored-paper', 'marker', 'tape', 'stuffed-animals'],
    mess: 'medium',
    minutes: 10,
    steps: [
      "Write WELCOME, ME! across sheets of colored paper and tape them along the table's edge.",
      'Seat the stuffed animals as guests, with your elf in the middle of the table.',
    ],
    elfNote:
      "SURPRISE, {children}! You didn't know I was coming today, so I threw my own welcome party. I am so touched. Let the hiding begin! Your elf, {elf}",
  },
  {
    id: 'fashionably-late',
    title: 'Fashionably late',
    category: 'adventure',
    occasion: 'arrival',
    locationId: 'front-door',
    propIds: ['paper', 'marker', 'sunglasses'],
    mess: 'low',
    minutes: 4,
    steps: [
      'For a late start, draw a paper map with a route that wanders all over before it reaches your home.',
      'Sit your elf inside the door with the sunglasses on and the map upside down.',
    ],
    elfNote:
      'I made it, {children}! I turned left at the wrong cloud and spent some time with a very nice flamingo. Did I miss anything? Tell me ALL of it. At last, {elf}',
  },
  {
    id: 'look-whos-back',
    title: "Look who's back",
    category: 'kind',
    occasion: 'arrival',
    locationId: 'couch',
    propIds: ['family-photo', 'socks'],
    mess: 'low',
    minutes: 3,
    steps: [
      'For a returning elf, stuff one sock with another as its luggage.',
      'Settle your elf on the couch with its bag and a family photo from last year.',
    ],
    elfNote:
      "I'm BACK, {children}! I almost had the wrong home, because the people in my picture are much smaller. Show me something new you can do! Missed you, {elf}",
  },
  {
    id: 'overpacked-for-home',
    title: 'Overpacked for home',
    category: 'silly',
    occasion: 'goodbye',
    locationId: 'front-door',
    propIds: ['shoebox', 'socks', 'marker'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Write NORTH POLE on the shoebox and overfill it with socks.',
      'Sit your elf on the lid, trying to squash it shut.',
    ],
    elfNote:
      "Time to head home, {children}, and my suitcase won't close. Too many happy memories! Fine, and your socks. You can have those back. Until next year! Love, {elf}",
  },
  {
    id: 'one-last-group-hug',
    title: 'One last group hug',
    category: 'kind',
    occasion: 'goodbye',
    locationId: 'tree',
    propIds: ['stuffed-animals', 'tissue-box'],
    mess: 'medium',
    minutes: 3,
    steps: [
      'Huddle the stuffed animals around your elf by the tree.',
      'Give the biggest one the box of tissues, and scatter a few crumpled ones.',
    ],
    elfNote:
      'I fly home tonight, {children}. I am not crying, my eyes are just melting a little. There is room in this hug for you. Thank you for every morning. Love always, {elf}',
  },
  {
    id: 'heart-to-keep',
    title: 'A heart to keep',
    category: 'craft',
    occasion: 'goodbye',
    locationId: 'window',
    propIds: ['colored-paper', 'scissors', 'marker'],
    mess: 'low',
    minutes: 5,
    steps: [
      'Cut a big heart from colored paper, write SEE YOU SOON on it, and cut it in two with a zigzag.',
      'Sit your elf at the window with one half, and leave the other with the note.',
      'When your elf goes, pack its half away with it.',
    ],
    elfNote:
      'Half for you and half for me, {children}. Keep yours somewhere safe, and next winter we will see if they still fit. I already know they will. Your friend, {elf}',
  },
  {
    id: 'elf-rests',
    title: 'Elf rests',
    category: 'messy-free',
    occasion: 'rescue',
    locationId: 'couch',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lay your elf in a cozy corner of the couch, or leave it right where it is.',
      'Put the note beside it. It can stay for as many days as you need.',
    ],
    elfNote:
      "All that hiding has worn out my jingle, {children}. I am taking a long elf nap to charge it up. Don't worry about being quiet. I like the sound of you. Zzz, {elf}",
  },
  {
    id: 'we-are-away',
    title: "We're away",
    category: 'messy-free',
    occasion: 'rescue',
    locationId: 'front-door',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Just before you leave, sit your elf facing the front door, clear of its swing.',
      'Read the note together on the way out. Nothing needs to move until you are home.',
    ],
    elfNote:
      'Have a wonderful trip, {children}! I will stay here and keep the furniture company. The couch gets lonely. Bring me back a story! Your house sitter, {elf}',
  },
];
