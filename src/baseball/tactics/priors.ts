export const LEAGUES = {
  hs: { runsPerNine: 7.7 },
  college: { runsPerNine: 6.53 },
  amateur: { runsPerNine: 5.5 },
  rec: { runsPerNine: 9 },
};
