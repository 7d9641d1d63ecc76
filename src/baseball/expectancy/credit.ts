/** Retrosheet requires these words wherever work made from its data appears. */
export const RETROSHEET_CREDIT =
  'The information used here was obtained free of charge from and is copyrighted by Retrosheet. Interested parties may contact Retrosheet at "www.retrosheet.org".';
