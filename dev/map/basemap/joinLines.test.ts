import { joinLines } from './joinLines';

describe('joinLines', () => {
  it('keeps the direction of lines that follow each other', () => {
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

  it('leaves lines without a shared end apart', () => {
    expect(
      joinLines([
        [1, 2],
        [3, 4],
      ]),
    ).toHaveLength(2);
  });
});
