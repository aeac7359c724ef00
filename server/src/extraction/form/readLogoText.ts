import {getHeight, getUnion, getWidth} from '../image/rectangle';
import type {Form} from '../labels/recognizeForm';
import {markDoubtful, type Reading} from '../reading';
import {findMaximum} from '../statistics';
import {readName} from '../values/readText';

const TITLE_PATTERN = /guia|sadt|terapia|guide|claim|form\b|\d{3}/i;

/** Reads the largest text of the letterhead that is not the title. Nothing labels it as the payer's name, so it is doubtful. */
export const readLogoText = async (
  form: Form,
): Promise<Reading<string> | undefined> => {
  const firstLabel = form.labels.find(
    ({role, similarity}) => role && role !== 'number' && similarity > 0.6,
  );
  const letterhead = form.lines.filter(
    line =>
      line.top < (firstLabel?.top ?? 0) &&
      /\p{L}{3}/u.test(line.text) &&
      !TITLE_PATTERN.test(line.text),
  );
  const line = findMaximum(letterhead, getHeight);
  if (!line) {
    return undefined;
  }
  const [first, ...rest] = line.words;
  const startsWithEmblem =
    rest.length > 0 &&
    getWidth(first) < 1.3 * getHeight(first) &&
    getHeight(first) > getHeight(rest[0]);
  const [name] = await readName(form, startsWithEmblem ? getUnion(rest) : line);
  return name && markDoubtful(name);
};
