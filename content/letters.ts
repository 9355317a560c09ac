export type LetterId =
  'first-visit' | 'returning' | 'late-arrival' | 'until-next-year' | 'last-goodbye';

export type Letter = {
  id: LetterId;
  occasion: 'arrival' | 'goodbye';
  title: string;
  /**
   * The whole letter, from greeting to signature, with a blank line between paragraphs. It is a
   * template for `fillNames`; `fillNote` would drop the names, because it is longer than a note.
   */
  body: string;
};

function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.join('\n\n');
}

export const LETTERS: Letter[] = [
  {
    id: 'first-visit',
    occasion: 'arrival',
    title: 'First visit',
    body: joinParagraphs(
      'Dear {children},',
      'Hello! My name is {elf}, and I have come all the way from the North Pole. I asked the snow geese where to find the best laughs in the world, and they all pointed here. (It is hard to point while flying. One of them hit a cloud.)',
      'Here is what to know about me. I love syrup, socks and hide-and-seek. All day I hold perfectly still, which is my greatest talent. At night I explore, and things do not always go as planned.',
      'Each morning, come and see where I ended up. You can tell me jokes, show me drawings or just say hi. I have big ears, and I like using them.',
      'May I stay for a while?',
      'Your new friend,\n{elf}',
    ),
  },
  {
    id: 'returning',
    occasion: 'arrival',
    title: 'Back again',
    body: joinParagraphs(
      'Dear {children},',
      'Guess who! I have been counting the sleeps since I left. I ran out of fingers in January and had to borrow a centipede.',
      'It was a busy year up north. I taught a walrus to whistle. I came second in a sneezing contest. I also grew, though it turned out to be just my hat.',
      'But look at YOU! A whole year older, and full of things I have not heard about yet. What can you do now that you could not do before? What made you laugh the hardest? Tell me everything, and do the voices.',
      'I have thought up lots of new hiding spots, and this time I am almost sure I will not get stuck in any of them.',
      'So happy to be back,\n{elf}',
    ),
  },
  {
    id: 'late-arrival',
    occasion: 'arrival',
    title: 'A late arrival',
    body: joinParagraphs(
      'Dear {children},',
      'I am here! I am finally here! I set off right on time, but did you know that from the North Pole, EVERY direction is south? I picked the wrong south.',
      'First I landed on a beach. Then I landed on a camel. Then I spent two days in a very nice hat shop, where somebody tried to buy me. At last an owl noticed that my map was really a pancake recipe, and showed me the way to your door.',
      'I thought about you the whole trip. And here is the good news: I still have all the silliness that I packed, and now there is more of it for each day.',
      'Start looking for me tomorrow morning!',
      'Better late than a hat,\n{elf}',
    ),
  },
  {
    id: 'until-next-year',
    occasion: 'goodbye',
    title: 'Until next year',
    body: joinParagraphs(
      'Dear {children},',
      'My bag is packed, my shoes are freshly curled, and tonight I fly home to the North Pole.',
      'I have had the most wonderful time. Do you know my favorite part? It was not the hiding. It was the moment just before you found me, when I could hear you coming and had to try very, very hard not to giggle.',
      'I will think of you when the snow squeaks and whenever I see a sock. If you miss me, do something a little bit silly or a little bit kind. My ears will tingle, and I will know just who it was.',
      'Have a big, bright, muddy, marvelous year. Save up your stories, because I will want to hear them all.',
      'Until next winter,\n{elf}',
    ),
  },
  {
    id: 'last-goodbye',
    occasion: 'goodbye',
    title: 'Last goodbye, for kids who know',
    body: joinParagraphs(
      'Dear {children},',
      'Every elf hopes to write this letter one day, even though it makes the ink a bit runny.',
      'When we met, I thought that I was bringing the magic. But I have been here long enough to see how it really works. Magic is somebody staying up late to make somebody else smile. This home is full of it, and now you know how to make it too.',
      'So this is my last visit, and I am promoting you. Hide a note in a pocket. Put a hat on a banana. Make an ordinary morning strange and wonderful for someone you love. The pointy shoes are optional.',
      'Thank you for looking for me. Being found by you was the best thing that ever happened to this elf.',
      'Your friend forever,\n{elf}',
    ),
  },
];
