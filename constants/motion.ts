export const DURATION_MS = {
  control: 150,
  card: 220,
  sheetIn: 320,
  sheetOut: 220,
  milestone: 650,
} as const;
