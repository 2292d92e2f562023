/** One way of choosing among games, with its present choice. Null is all of them. */
export interface Filter<T> {
  kind: 'season' | 'tournament' | 'opponent';
  value: T | null;
  options: readonly { value: T; label: string }[];
  onChange: (value: T | null) => void;
}
