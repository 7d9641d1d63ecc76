/** Made-up teams. Of each roster, the first nine bat, the next three pitch, and the rest sit. */
export interface Club {
  id: string;
  name: string;
  players: string[];
  /** Scouting notes, by place on the roster. */
  notes: Record<number, string>;
}

const names = (list: string) => list.split(', ');

export const OUR_CLUB: Club = {
  id: 'sample-herons',
  name: 'Harbor Herons',
  players: names(
    'Ren Takeda, Mateo Ruiz, Owen Pratt, Dario Bellini, Kofi Mensah, Luke Sorensen, Ivan Novak, ' +
      'Theo Marsh, Jun Arai, Cal Whitaker, Nico Ferrer, Sam Adeyemi, Eli Brandt, Tomás Vega',
  ),
  notes: {},
};

export const MILLERS: Club = {
  id: 'sample-millers',
  name: 'Eastfield Millers',
  players: names(
    'Gabe Ostrow, Hugo Lantz, Miles Corbin, Rafa Duarte, Wes Talley, Arlo Finch, Kenji Sudo, ' +
      'Pete Mallory, Drew Kessler, Anton Varga, Cole Rainey, Ben Ishida',
  ),
  notes: {
    0: 'Bunts for a hit when third plays back. Runs on the first pitch.',
    2: 'Pulls everything. Chases the curve away with two strikes.',
    3: 'Best power on the team. Nothing inside and belt high.',
    9: 'Slow to the plate, and never picks twice in a row.',
  },
};

export const FOXES: Club = {
  id: 'sample-foxes',
  name: 'Cedar Ridge Foxes',
  players: names(
    'Noah Quill, Andre Boyle, Yuto Kase, Max Heller, Joel Prieto, Finn Garvey, Omar Said, ' +
      'Tate Lindell, Ray Cobb, Leo Strand, Vic Amato, Ash Rowan',
  ),
  notes: {
    1: 'Takes until he sees a strike.',
    3: 'Late on a good fastball. Play him to the opposite field.',
    9: 'Loses the zone after 60 pitches. Make him work.',
  },
};

export const PILOTS: Club = {
  id: 'sample-pilots',
  name: 'Lakeshore Pilots',
  players: names(
    'Zane Porter, Ike Moreno, Sota Hino, Grant Ellery, Milo Baptiste, Jude Carver, Kit Larkin, ' +
      'Abel Roca, Ned Fallon, Reid Osgood, Paulo Neri, Gus Winslow',
  ),
  notes: {
    0: 'Fastest runner in the league. Hold him close.',
    4: 'Swings at the first pitch almost every time.',
    9: 'Fields bunts poorly on the third-base side.',
  },
};
