import {guessColumnMap} from '../../server/src/statements/reader/guessColumns';
import {readStatement} from '../../server/src/statements/reader/readStatement';
import {readTable} from '../../server/src/statements/reader/table';

const TODAY = '2026-10-15';

export const guessColumns = (content, guideNumbers = []) =>
  guessColumnMap(
    readTable(Buffer.from(content), {}),
    numbers => numbers.filter(number => guideNumbers.includes(number)).length,
  );

/** Reads `content` with the guessed columns, overridden by `columnMap`. */
export const readContent = (content, columnMap = {}) => {
  const table = readTable(Buffer.from(content), columnMap);
  return readStatement(
    table,
    {...guessColumnMap(table, () => 0), ...columnMap} as any,
    TODAY,
  );
};

/** Returns each line as `[guideNumber, paid cents, rejected cents]`. */
export const readAmounts = (content, columnMap?) =>
  readContent(content, columnMap).lines.map(line => [
    line.guideNumber,
    line.paidAmount,
    line.rejectedAmount,
  ]);

/** Returns the body of the AppError with which `content` is refused, or undefined when it is read. */
export const getRefusal = (content, columnMap?) => {
  try {
    readContent(content, columnMap);
  } catch (error) {
    if (!error.body) {
      throw error;
    }
    return error.body;
  }
};
