import type { Scene } from './buildIdea';

export const MESSY_FREE_SCENES: Scene[] = [
  {
    id: 'just-an-ornament',
    title: 'Just an ornament',
    locationId: 'tree',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Nestle your elf on a low branch, between two ornaments.',
      'Tuck the note in beside it.',
    ],
    elfNote:
      'Nothing to see here, {children}. I am an ordinary ornament. Dangle, dangle. Twinkle, twinkle. Signed, An Ornament (not {elf})',
  },
  {
    id: 'under-the-table-club',
    title: 'Under-the-table club',
    locationId: 'under-table',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf against a table leg, out of the way of feet.',
      'Leave the note on the floor, with one corner showing.',
    ],
    elfNote:
      'Welcome to the Knee Watchers Club, {children}! We meet down here and we look at knees. To join, crawl in and make up our handshake. President {elf}',
  },
  {
    id: 'living-bookmark',
    title: 'Living bookmark',
    locationId: 'book-corner',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Close a big book gently on your elf, with its head and hat sticking out of the top.',
      'Lay the book flat on the floor.',
    ],
    elfNote:
      'I got a job as a bookmark, {children}! The hours are long and I have read this page 412 times. PLEASE tell me what happens next. Flatly, {elf}',
  },
  {
    id: 'folded-with-the-laundry',
    title: 'Folded with the laundry',
    locationId: 'laundry-basket',
    propIds: [],
    mess: 'low',
    minutes: 2,
    steps: [
      'Make a small stack of folded clothes in the basket.',
      'Slide your elf into the middle, with its head poking out.',
    ],
    elfNote:
      'I sat still for ONE minute, {children}, and somebody folded me. I have never been so neat. Which drawer do elves go in? Freshly, {elf}',
  },
  {
    id: 'toy-picture-day',
    title: 'Toy picture day',
    locationId: 'toy-basket',
    propIds: [],
    mess: 'low',
    minutes: 2,
    steps: [
      'Arrange a few large toys in two neat rows, tallest at the back.',
      'Sit your elf front and center, and turn one toy to face the wrong way.',
    ],
    elfNote:
      'It is picture day, {children}! We have been saying "cheese" since midnight, and I just realized that nobody has a camera. Fetch a grown-up and squeeze in! Cheeeese, {elf}',
  },
  {
    id: 'password-please',
    title: 'Password, please',
    locationId: 'front-door',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Prop your elf upright beside the front door, clear of its swing.',
      'Stand the note next to it like a sign.',
    ],
    elfNote:
      'HALT, {children}! Nobody leaves without the secret password. You will never guess it. It is definitely not "pickle pants." Oops. Door Guard {elf}',
  },
  {
    id: 'elf-yoga',
    title: 'Elf yoga',
    locationId: 'rug',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Stand your elf on its head at the edge of the rug.',
      'Lean its heels against the couch or a wall.',
    ],
    elfNote:
      'Welcome to elf yoga, {children}. This pose is The Icicle. Now you try The Tall Tree, then The Melting Snowman. I am not stuck. I am relaxing. {elf}',
  },
  {
    id: 'tissue-box-hotel',
    title: 'The tissue box hotel',
    locationId: 'coffee-table',
    propIds: ['tissue-box'],
    mess: 'low',
    minutes: 1,
    steps: [
      'Slide your elf feet first into the slot of the tissue box.',
      'Pull the top tissue up to its chin.',
    ],
    elfNote:
      'Five stars for this hotel, {children}! The bed has 160 sheets, and when you pull one off, ANOTHER ONE POPS UP. Do not disturb. {elf}',
  },
  {
    id: 'slipper-sports-car',
    title: 'Slipper sports car',
    locationId: 'hallway-floor',
    propIds: ['slipper'],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf in the slipper, with its legs in the toe.',
      'Park it at a rakish angle against the wall.',
    ],
    elfNote:
      'Like my new car, {children}? Fuzzy seats! No roof! The dealer says it goes one foot at a time. Please make the engine noise for me. Vroom, {elf}',
  },
  {
    id: 'freeze-dance-champion',
    title: 'Freeze dance champion',
    locationId: 'coffee-table',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Prop your elf against a leg of the coffee table, in the wildest pose it can manage.',
      'Lay the note at its feet.',
    ],
    elfNote:
      'We were playing freeze dance, {children}, and the music stopped at midnight. I REFUSE to lose. Put on a song and try to outlast me! Stiffly, {elf}',
  },
  {
    id: 'postcard-from-the-fridge',
    title: 'Postcard from the fridge',
    locationId: 'fridge-door',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf on the floor beside the fridge, clear of the door.',
      'Press its cheek lovingly against the side.',
    ],
    elfNote:
      'You keep a tiny North Pole in your KITCHEN, {children}? And you let the cheese live there? I have never been so jealous of cheese. Love, {elf}',
  },
  {
    id: 'waiting-for-the-elevator',
    title: 'Waiting for the elevator',
    locationId: 'bedroom-door',
    propIds: ['stuffed-animals'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Prop your elf facing a closed closet or bedroom door, a little to one side.',
      'Line up three stuffed animals behind it, along the wall.',
    ],
    elfNote:
      'This is the slowest elevator I have ever seen, {children}. We have been waiting since ten. Could you say "ding" and see if that helps? Going up, {elf}',
  },
  {
    id: 'suspicious-lump',
    title: 'A suspicious lump',
    locationId: 'couch',
    propIds: ['blanket', 'ball'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Put the ball on the couch and smooth the blanket over it.',
      'Drape your elf on its back over the top of the enormous bump.',
    ],
    elfNote:
      'I did not sleep a wink, {children}. I am sure there is a pea under this blanket, which means I must be ROYALTY. Would you check? It will be very hard to see. Delicately, {elf}',
  },
  {
    id: 'room-to-grow',
    title: 'Room to grow',
    locationId: 'coats',
    propIds: ['winter-hat'],
    mess: 'low',
    minutes: 1,
    steps: [
      'Sit your elf on the floor below the coats.',
      'Drop a spare winter hat over it, so that only its feet show.',
    ],
    elfNote:
      'I borrowed a hat, {children}, and it fits perfectly! On another subject, who turned off the sun? Love, {elf}',
  },
  {
    id: 'go-fish',
    title: 'Go Fish',
    locationId: 'rug',
    propIds: ['playing-cards', 'stuffed-animals'],
    mess: 'low',
    minutes: 4,
    steps: [
      'Sit your elf across from a stuffed animal, with a few playing cards between them.',
      'Give the animal nearly the whole deck, and your elf a single card.',
    ],
    elfNote:
      "I keep being told to go fish, {children}, but I can't find the pond ANYWHERE. I think I am losing. Will you take over my hand? Love, {elf}",
  },
  {
    id: 'spoon-funhouse',
    title: 'Spoon funhouse',
    locationId: 'kitchen-table',
    propIds: ['spoon', 'mug'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Stand the spoon in the mug, with its hollow side facing out.',
      'Sit your elf in front, staring into it.',
    ],
    elfNote:
      'EMERGENCY, {children}! There is an elf in this spoon and it is UPSIDE DOWN. Take a look. Oh no. It got you too! Alarmed, {elf}',
  },
  {
    id: 'cloud-spotter',
    title: 'Cloud spotter',
    locationId: 'window',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lay your elf on its back on the floor, where it can see the sky.',
      'Leave room for others to lie next to it.',
    ],
    elfNote:
      'So far I have seen a cloud like a sheep, a cloud like a different sheep, and one like mashed potatoes. Lie down, {children}. What can you see? Dreamily, {elf}',
  },
  {
    id: 'knock-knock',
    title: 'Knock, knock',
    locationId: 'bedroom-door',
    propIds: [],
    mess: 'low',
    minutes: 1,
    steps: [
      'Lean your elf against the bedroom door frame, as if it has just knocked.',
      'Slip the note under the door.',
    ],
    elfNote:
      "Knock, knock, {children}! (Who's there?) Snow. (Snow who?) Snow use, I can't reach the doorknob! Your turn to tell one. Love, {elf}",
  },
  {
    id: 'great-vanishing-act',
    title: 'The great vanishing act',
    locationId: 'coffee-table',
    propIds: ['paper-bags'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Open three paper bags and stand them upside down in a row.',
      'Put your elf under one, with both legs sticking a long way out.',
    ],
    elfNote:
      'Behold, {children}! I have VANISHED under one of these three bags. No one has ever guessed which. Gasp when ready. The Amazing {elf}',
  },
  {
    id: 'wrong-holiday',
    title: 'Wrong holiday',
    locationId: 'front-door',
    propIds: ['dish-towel', 'mug'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf just inside the front door and drape the dish towel over it like a ghost.',
      'Put the empty mug out in front for treats.',
    ],
    elfNote:
      'Trick or treat, {children}! ...What do you mean, I missed it? By HOW many weeks? Well, please act scared anyway. Boo, {elf}',
  },
  {
    id: 'growth-spurt',
    title: 'Growth spurt',
    locationId: 'wall',
    propIds: ['ruler', 'blocks'],
    mess: 'low',
    minutes: 2,
    steps: [
      'Lean the ruler against the wall.',
      'Prop your elf next to it, on top of two very obvious blocks.',
    ],
    elfNote:
      'I grew four inches overnight, {children}! There is no need to look at my feet. How many elves tall are you? Toweringly, {elf}',
  },
  {
    id: 'wetter-it-gets',
    title: 'The wetter it gets',
    locationId: 'towel-bar',
    propIds: [],
    minAge: 5,
    mess: 'low',
    minutes: 2,
    steps: [
      'Tuck your elf into a dry hanging towel, with its face peeking out.',
      'Leave the note on the breakfast table.',
    ],
    elfNote:
      'Come and find me, {children}! I am snuggled up with something that gets wetter the more it dries. Please solve this BEFORE bath time. Nervously, {elf}',
    puzzle: { kind: 'riddle', answer: 'a towel' },
  },
  {
    id: 'written-in-reverse',
    title: 'Written in reverse',
    locationId: 'couch',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 2,
    steps: [
      'Hide your elf behind a couch cushion.',
      'Leave the note at breakfast. The message reads from its last letter to its first.',
    ],
    elfNote:
      'I flew in backward last night, {children}, and my words came out the same way: NOIHSUC EHT DNIHEB KOOL. Dizzily, {elf}',
    puzzle: { kind: 'code', answer: 'LOOK BEHIND THE CUSHION' },
  },
  {
    id: 'five-things-are-different',
    title: 'Five things are different',
    locationId: 'coffee-table',
    propIds: [],
    minAge: 4,
    mess: 'low',
    minutes: 4,
    steps: [
      'Change five things in the room: flip a cushion, turn a book over, swap two ornaments, and so on.',
      'Sit your elf on the coffee table, looking innocent.',
    ],
    elfNote:
      "I have redecorated, {children}! I made five bold changes to this room. I won't say what, because great art speaks for itself. Can you spot them all? Designer {elf}",
    puzzle: {
      kind: 'riddle',
      answer: 'the five things that you changed, so jot them down before you forget',
    },
  },
  {
    id: 'all-tongue-and-no-talk',
    title: 'All tongue and no talk',
    locationId: 'shoes',
    propIds: [],
    minAge: 5,
    mess: 'low',
    minutes: 2,
    steps: [
      'Slide your elf into a lace-up shoe that nobody needs in the morning.',
      'Leave the note by the bedroom door.',
    ],
    elfNote:
      'My new roommate has a tongue but never talks, and eyes but never blinks. It goes out all day with its twin. Where am I, {children}? Holding my nose, {elf}',
    puzzle: { kind: 'riddle', answer: 'a shoe' },
  },
  {
    id: 'vowel-thief',
    title: 'The vowel thief',
    locationId: 'under-table',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf far back under the kitchen table.',
      'Leave the note by the bedroom door. Each blank is a missing vowel.',
    ],
    elfNote:
      "A reindeer ate all my vowels, {children}! He thought they were cereal. This is what's left: _ _M _ND_R TH_ K_TCH_N T_BL_. Hlp! {elf}",
    puzzle: { kind: 'code', answer: 'I AM UNDER THE KITCHEN TABLE' },
  },
  {
    id: 'card-that-comes-next',
    title: 'The card that comes next',
    locationId: 'coffee-table',
    propIds: ['playing-cards'],
    minAge: 8,
    mess: 'low',
    minutes: 4,
    steps: [
      'Lay playing cards face up in a row: ace, ace, 2, 3, 5, 8.',
      'Put a king face down at the end and sit your elf on it.',
    ],
    elfNote:
      'I am sitting on the next card in the pattern, {children}. Name it before you peek! An ace is 1. Hint: he is not used to being sat on. Royally, {elf}',
    puzzle: {
      kind: 'riddle',
      answer: 'the king, worth 13, because each card is the sum of the two before it',
    },
  },
  {
    id: 'photo-finish',
    title: 'Photo finish',
    locationId: 'rug',
    propIds: ['toy-cars'],
    minAge: 7,
    mess: 'low',
    minutes: 3,
    steps: [
      'Jumble four toy cars together at the edge of the rug.',
      'Lay your elf face down beside them.',
    ],
    elfNote:
      'I blinked and missed the finish, {children}! Moose beat Noodle. Waffle was not first. Moose came right after Waffle. Pickle just honked. What was the order? Judge {elf}',
    puzzle: { kind: 'riddle', answer: 'Pickle, Waffle, Moose, then Noodle' },
  },
  {
    id: 'counting-legs',
    title: 'Counting legs',
    locationId: 'window',
    propIds: [],
    minAge: 8,
    mess: 'low',
    minutes: 2,
    steps: [
      'Sit your elf at a low window, staring hard at something outside.',
      'If a hint is needed, draw seven heads and give each two legs to start.',
    ],
    elfNote:
      "Some elves and reindeer went by in a conga line, {children}. I counted 7 heads and 22 legs. How many of each? And why wasn't I invited? Love, {elf}",
    puzzle: { kind: 'riddle', answer: '4 reindeer and 3 elves, since 16 legs and 6 legs make 22' },
  },
  {
    id: 'hiccup-spacing',
    title: 'Hiccup spacing',
    locationId: 'coats',
    propIds: [],
    minAge: 7,
    mess: 'low',
    minutes: 2,
    steps: [
      'Slide your elf into the sleeve of a spare coat on a low hook, with its hat showing at the cuff.',
      'Leave the note at breakfast. The letters are in order, and only the spaces are wrong.',
    ],
    elfNote:
      'I had hiccups when I wrote this, {children}, and all the spaces jumped: CH ECKIN SI DEAC OATS LEE VE. Hic! Come and say boo. {elf}',
    puzzle: { kind: 'code', answer: 'CHECK INSIDE A COAT SLEEVE' },
  },
  {
    id: 'typing-in-mittens',
    title: 'Typing in mittens',
    locationId: 'toy-basket',
    propIds: [],
    minAge: 9,
    mess: 'low',
    minutes: 3,
    steps: [
      'Bury your elf in an open toy basket, with one foot showing.',
      'Leave the note at breakfast. On a QWERTY keyboard, read the key to the left of each letter.',
    ],
    elfNote:
      'I typed this in mittens, {children}, and hit the key to the RIGHT of each letter: YTU YJR YPUD. Find a keyboard, then find me! {elf}',
    puzzle: { kind: 'code', answer: 'TRY THE TOYS' },
  },
  {
    id: 'x-ray-eyes',
    title: 'X-ray eyes',
    locationId: 'kitchen-table',
    propIds: ['dice'],
    minAge: 7,
    mess: 'low',
    minutes: 2,
    steps: [
      'Set out three dice with 1, 2 and 4 on top.',
      'Lay your elf on its tummy, peering at them.',
    ],
    elfNote:
      'I can see through dice, {children}! The three hidden bottoms add up to... no, you tell ME. No lifting! Work out my trick and you can amaze anyone. {elf}',
    puzzle: { kind: 'riddle', answer: '14, because opposite sides of a die always add up to 7' },
  },
  {
    id: 'flip-the-tree',
    title: 'Flip the tree',
    locationId: 'coffee-table',
    propIds: ['coins'],
    minAge: 8,
    mess: 'low',
    minutes: 3,
    steps: [
      'Lay ten coins in a triangle, in rows of 1, 2, 3 and 4.',
      'Stand your elf on its head against the coffee table.',
    ],
    elfNote:
      "From where I am, this tree is upside down, {children}. Can you make it point the other way by moving only THREE coins? It's easier than moving me. {elf}",
    puzzle: {
      kind: 'riddle',
      answer:
        'move the three corners. The bottom two go to the ends of the row of two, and the top one goes below the bottom row',
    },
  },
  {
    id: 'socks-in-the-dark',
    title: 'Socks in the dark',
    locationId: 'laundry-basket',
    propIds: ['socks'],
    minAge: 8,
    mess: 'low',
    minutes: 3,
    steps: [
      'Jumble a dozen socks in the basket, in exactly three colors.',
      'Sit your elf on top, with one of them draped over its eyes.',
    ],
    elfNote:
      'I get dressed in the dark, {children}, and these socks come in three colors. What is the fewest I can grab and be SURE that two match? Fumbling, {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        'four. The first three might all be different, but the fourth has to match one of them',
    },
  },
  {
    id: 'moving-day',
    title: 'Moving day',
    locationId: 'book-corner',
    propIds: ['books'],
    minAge: 8,
    mess: 'low',
    minutes: 2,
    steps: [
      'Stack four books of different sizes on the floor, biggest at the bottom, and sit your elf on top.',
      'Clear two more spots next to the stack.',
    ],
    elfNote:
      'Help me move my tower two spots over, {children}! Carry one book at a time, use only three spots, and never set a big book on a smaller one. My record is 40 moves. {elf}',
    puzzle: {
      kind: 'riddle',
      answer:
        '15 moves. Shift the top three to the middle spot in 7, move the biggest, then bring the three back on top in 7',
    },
  },
];
