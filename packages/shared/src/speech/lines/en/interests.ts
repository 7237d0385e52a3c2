// English lines for doing, liking and disliking each interest.

import type { InterestLines } from '../types';

export const EN_INTEREST_LINES: InterestLines = {
  box: {
    doing: [
      'It fits. Ignore the overflow.',
      'Do not ship. Contents are comfy.',
      'Welcome to my corner office.',
      'Four walls, no rent.',
    ],
    likes: [
      'Order anything. I just want the box.',
      'Ah, the smell of fresh cardboard.',
    ],
    dislikes: ['A box? I am not a delivery.', 'Cardboard is for recycling.'],
  },
  tree: {
    doing: [
      'I can see the top of your head.',
      'The air is thinner up here.',
      "I'll work out how to get down later.",
      'Summit reached. Planting tail.',
    ],
    likes: [
      'I do my best thinking near the ceiling.',
      'If it has a top, I belong on it.',
    ],
    dislikes: ['Heights are for birds.', "I'm a ground-floor sort of cat."],
  },
  bed: {
    doing: [
      'This bed is exactly one cat wide.',
      'Three turns, then land. Perfect.',
      "I've sunk in. Send no help.",
      'I am the filling in this pie.',
    ],
    likes: [
      'My bed remembers my shape.',
      'Of all the places, my own little bed.',
    ],
    dislikes: ['A cat bed? Far too obvious.', "Lovely bed. Who's it for?"],
  },
  window: {
    doing: [
      'Shh. My show is on.',
      'That pigeon is back. Ek-ek-ek.',
      'The neighbours are up to something.',
      'These nose prints are my notes.',
    ],
    likes: [
      'The window has all the best channels.',
      'I keep track of every bird out there.',
    ],
    dislikes: [
      'Too much outside in that window.',
      'Curtains closed, if you please.',
    ],
  },
  sun: {
    doing: [
      'Charging. Please do not unplug.',
      "This side's done. Time to turn over.",
      'The sunbeam moved, so I commuted.',
      'I smell like warm toast.',
    ],
    likes: [
      'I know where every sunbeam lands.',
      'The sun and I have an arrangement.',
    ],
    dislikes: [
      'Could someone turn the sun down?',
      'I look my best in the shade.',
    ],
  },
  heater: {
    doing: [
      "I'm about medium-well.",
      'The heater and I are very happy.',
      'My whiskers are lightly toasted.',
      'One inch closer. For science.',
    ],
    likes: [
      "If it's warm, I've already sat on it.",
      'The heater is your finest invention.',
    ],
    dislikes: ['A heater? In this coat?', 'I make my own warm, thank you.'],
  },
  sofa: {
    doing: [
      'You can have the armrest.',
      "I'm one of the cushions now.",
      "The remote? Haven't seen it. Don't look.",
      'Three seats. Just enough for me.',
    ],
    likes: [
      "It's my sofa, but you're welcome on it.",
      'The sofa is nearly my colour now.',
    ],
    dislikes: [
      'That sofa swallows things. Not me.',
      'Keep the sofa. I insist.',
    ],
  },
  toy: {
    doing: [
      'Got it! Lost it! Got it!',
      'The wiggle is an essential step.',
      'This mouse and I have history.',
      'Stand back. It may still jingle.',
    ],
    likes: [
      'All my toys live under the fridge.',
      "Show me a feather and I'm yours.",
    ],
    dislikes: [
      'I know that mouse is felt.',
      'You dropped your toy. You fetch it.',
    ],
  },
  scratcher: {
    doing: [
      'Just signing my name.',
      'I call this piece Shreds No. 9.',
      'Left, right, left. Ahh.',
      "Can't talk. Doing my nails.",
    ],
    likes: [
      'A good scratch settles most things.',
      "My scratching post is my life's work.",
    ],
    dislikes: ['That scratcher will stay like new.', 'Rope? On these claws?'],
  },
  water: {
    doing: [
      'I poked it and it poked back.',
      'It tastes better off a paw.',
      "There's a wobbly cat in here.",
      "Still wet. I'll check again.",
    ],
    likes: ['A dripping tap is great theatre.', 'I may be part otter.'],
    dislikes: ['I am dry clean only.', 'Water knows what it did.'],
  },
  plant: {
    doing: [
      'Just a little light pruning.',
      "You can't see me. I'm in the jungle.",
      'This leaf waved first.',
      "I'm having the salad.",
    ],
    likes: [
      "I've signed every leaf in the house.",
      "I'm something of a gardener.",
    ],
    dislikes: ['Leaves are for rabbits.', "That plant and I don't speak."],
  },
  pushing: {
    doing: [
      'Nudge. Nudge. Oh, look at that.',
      "Gravity still works. You're welcome.",
      'It wanted to be on the floor.',
      'Keep looking at me. Ignore the paw.',
    ],
    likes: ['Every edge is an invitation.', 'I like a nice clear shelf.'],
    dislikes: [
      'Things belong on shelves. I go around.',
      "I don't topple things. So noisy.",
    ],
  },
  wrestling: {
    doing: [
      "It's a hug, but with kicking.",
      "I'm on the bottom on purpose.",
      'Best of nineteen!',
      'Time out. Whose foot is this?',
    ],
    likes: ['Anyone up for a friendly tussle?', 'Ask me about my bunny kick.'],
    dislikes: [
      "Wrestle? Can't we just blink it out?",
      'I forfeit. Congratulations.',
    ],
  },
  zoomies: {
    doing: [
      'Coming through! No brakes!',
      "I don't know why either!",
      'The wall counts as floor at this speed!',
      'I nearly caught up with myself!',
    ],
    likes: ['I feel a zoom coming on.', 'I hold the hallway lap record.'],
    dislikes: [
      'Why dash? The room ends right there.',
      'I do not zoom. I arrive.',
    ],
  },
  grooming: {
    doing: [
      'One moment. Nine million hairs to go.',
      'Yes, the leg has to be up like this.',
      'Is my tongue still out?',
      "Behind the ears, too. I'm thorough.",
    ],
    likes: [
      'This shine takes five baths a day.',
      'Every hair has its assigned seat.',
    ],
    dislikes: [
      "It's called the tousled look.",
      "Wash? I'd only get hair on my tongue.",
    ],
  },
  kneading: {
    doing: [
      'The biscuits will be ready shortly.',
      'Left paw, right paw, all is well.',
      'Big order today. Forty loaves.',
      "It's soft, but it could be softer.",
    ],
    likes: [
      'I knead from an old family recipe.',
      "Show me a blanket and I'll make dough.",
    ],
    dislikes: [
      'No kneading. The bakery is closed.',
      'The blanket is soft enough as it is.',
    ],
  },
  petting: {
    doing: [
      'Left a bit. There. Stay forever.',
      "You've started the motor.",
      "The chin, too, while you're here.",
      'Oh dear. My bones have melted.',
    ],
    likes: [
      'Your hand looks free. I have a head.',
      "I'm accepting chin rubs all day.",
    ],
    dislikes: ['Look with your eyes, please.', 'A polite nod will do nicely.'],
  },
};
