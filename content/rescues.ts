export type RescueId =
  'did-not-move' | 'was-touched' | 'fell' | 'met-the-dog' | 'is-lost' | 'is-late' | 'family-away';

export type Rescue = {
  id: RescueId;
  title: string;
  /** Lines for the parent to say aloud. They are templates, like `elfNote`. */
  thingsToSay: string[];
  /** The note to leave tonight, as a template for `fillNote`. */
  elfNote: string;
};

export const RESCUES: Rescue[] = [
  {
    id: 'did-not-move',
    title: "The elf didn't move",
    thingsToSay: [
      'That must be the comfiest spot in the whole place. {elf} booked a second night!',
      "I think {elf} is going for the world record in sitting still. Let's cheer, very quietly.",
      'The same spot is the last place anyone would look. That is expert hiding.',
      'Maybe {elf} went all the way around the world and landed exactly here again.',
      'Even elves sleep in sometimes. Where do you think would be a good spot for tomorrow?',
    ],
    elfNote:
      'I dreamed that I found a brilliant new hiding spot, {children}. Then I woke up and I had not moved an inch! Thank you for letting me snooze. Wide awake now, {elf}',
  },
  {
    id: 'was-touched',
    title: 'The elf was touched',
    thingsToSay: [
      "It's all right. Elf magic is very sturdy, and it doesn't rub off.",
      '{elf} gets nuzzled by reindeer all the time. A hand is much less slobbery.',
      'I think that tickled! Look, {elf} is trying not to laugh.',
      'Nothing is broken and nobody is in trouble. Want to hum {elf} a song, just because?',
    ],
    elfNote:
      'In case you were wondering, {children}, I counted my magic last night and it is ALL still here. There might even be a little extra. I am so glad we are friends. Love, {elf}',
  },
  {
    id: 'fell',
    title: 'The elf fell',
    thingsToSay: [
      "What a landing! I give it a nine. What's your score?",
      "Elves are mostly fluff, so falling doesn't hurt them one bit.",
      'I bet {elf} thought of a joke and fell over laughing.',
      "Maybe {elf} wanted a good look at the ceiling. Let's bring over something soft for a pillow.",
    ],
    elfNote:
      'Did you see my stunt, {children}? It is called the Tumbling Pinecone, and it did not hurt a bit. Next I plan to learn the part where I land on my feet. Ta-da! {elf}',
  },
  {
    id: 'met-the-dog',
    title: 'The elf met the dog',
    thingsToSay: [
      '{elf} smells like reindeer. No dog could resist saying hello!',
      'That is how dogs shake hands. {elf} knows it was meant kindly.',
      "The North Pole has wonderful tailors. I'll help {elf} get an appointment.",
      '{elf} is going to have a quiet spa day, and may come back looking brand new.',
    ],
    elfNote:
      'I have met your short, waggy reindeer, {children}! What a big hello. What a WET hello. No hard feelings: we have agreed to be friends from across the room. Love, {elf}',
  },
  {
    id: 'is-lost',
    title: 'The elf is lost',
    thingsToSay: [
      "This might be the best hiding spot ever. Even I can't find {elf}!",
      'Elves sometimes get called home to help with a big tangle of wrapping paper.',
      '{elf} loves exploring, and elves are very good at looking after themselves.',
      "It's okay to miss {elf}. Shall we draw a picture and leave it out tonight?",
    ],
    elfNote:
      'I am safe and snug, {children}! I hid so well that even I am not sure where I am. A friendly moth is delivering this and giving me directions. Thinking of you, {elf}',
  },
  {
    id: 'is-late',
    title: 'The elf is late',
    thingsToSay: [
      "Elves don't all set off on the same day. The sky would get too crowded.",
      "It's a very long way, and {elf} has very short legs.",
      'I heard there is a big traffic jam of geese up north.',
      "Let's put a sign in the window, so {elf} can spot us from the air.",
    ],
    elfNote:
      'I am on my way, {children}! I got a ride with a moose, and he stops to say hello to EVERY tree. I have not forgotten you for one second. Save me a spot! Love, {elf}',
  },
  {
    id: 'family-away',
    title: 'The family is away',
    thingsToSay: [
      '{elf} volunteered to look after our home until we get back.',
      'Elves are fine in sleighs, but any other ride makes them queasy.',
      'Somebody had to stay and read the toys their bedtime story.',
      "Let's collect three funny things from this trip to tell {elf}.",
    ],
    elfNote:
      'Hello from home, {children}! A pigeon kindly offered to bring you this. All is well. The toys say hi, and I have only jumped on the beds a little. See you soon! {elf}',
  },
];
