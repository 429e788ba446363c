export interface Position {
  lat: number;
  lon: number;
}

export const prijedor: Position = { lat: 44.9808, lon: 16.7133 };
