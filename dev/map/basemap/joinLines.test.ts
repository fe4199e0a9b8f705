import { joinLines } from './joinLines';

describe('joinLines', () => {
  it('preserves the direction of consecutive lines', () => {
    expect(
      joinLines([
        [1, 2],
        [3, 4],
        [2, 3],
      ]),
    ).toEqual([[1, 2, 3, 4]]);
  });

  it('closes a ring whose lines run in opposite directions', () => {
    expect(
      joinLines([
        [1, 4, 3],
        [1, 2, 3],
      ]),
    ).toEqual([[1, 2, 3, 4, 1]]);
  });

  it('does not join lines without a shared endpoint', () => {
    expect(
      joinLines([
        [1, 2],
        [3, 4],
      ]),
    ).toHaveLength(2);
  });
});
