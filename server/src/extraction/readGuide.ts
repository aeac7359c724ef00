import type {GuideReading} from '../../../domain/api/attachments';
import {toMoney} from '../../../domain/money';
import {findItemRows} from './form/findItemRows';
import {readField} from './form/readField';
import {readSingleItem, readTableItems} from './form/readItems';
import {readLogoText} from './form/readLogoText';
import {readServiceDate} from './form/readServiceDate';
import {recognizeForm, type Form} from './labels/recognizeForm';
import type {OcrEngine} from './ocr/ocrEngine';
import {scanPage} from './page/scanPage';
import type {Reading} from './reading';
import {readName} from './values/readText';
import {readAnsRegistry, readIdentifier} from './values/readValues';

type Readings = Record<string, Reading<string | number> | undefined>;

const FIELD_READERS = [
  ['number', readIdentifier],
  ['payerNumber', readIdentifier],
  ['payerName', readName],
  ['ansRegistry', readAnsRegistry],
  ['patientName', readName],
  ['patientCard', readIdentifier],
  ['doctorName', readName],
  ['doctorRegistry', readIdentifier],
] as const;

/** A receipt or an invoice has a date and items too, but fewer of the fields above. */
const MIN_FIELD_COUNT = 2;
/** A less likely value is a guess, and its field stays empty. */
const MIN_CONFIDENCE = 0.04;

const readLabelledFields = async (form: Form): Promise<Readings> => {
  const readings: Readings = {};
  for (const [role, readValue] of FIELD_READERS) {
    [readings[role]] = await readField(form, role, readValue);
  }
  return readings;
};

const toGuideReading = (header: Readings, items: Readings[]): GuideReading => {
  const confidence: GuideReading['confidence'] = {};
  const collectValues = (readings: Readings, pathPrefix = '') => {
    const values: Record<string, string | number> = {};
    for (const [name, reading] of Object.entries(readings)) {
      if (reading && reading.confidence >= MIN_CONFIDENCE) {
        values[name] = reading.value;
        confidence[pathPrefix + name] =
          Math.floor(reading.confidence * 100) / 100;
      }
    }
    return values;
  };
  const fields = {
    ...collectValues(header),
    items: items.map((item, index) => collectValues(item, `items.${index}.`)),
  };
  return {fields, confidence};
};

/** Returns null when the photo shows no guide. */
export const readGuide = async (
  engine: OcrEngine,
  jpeg: Buffer,
): Promise<GuideReading | null> => {
  const page = await scanPage(engine, jpeg);
  const form = page && recognizeForm(page);
  if (!form) {
    return null;
  }
  const header = await readLabelledFields(form);
  if (Object.values(header).filter(Boolean).length < MIN_FIELD_COUNT) {
    return null;
  }
  const rows = findItemRows(form);
  header.payerName ??= await readLogoText(form);
  header.serviceDate = await readServiceDate(form, rows);
  const items = rows
    ? await readTableItems(form, rows)
    : await readSingleItem(form);
  return toGuideReading(
    header,
    items.map(({unitPrice, ...item}) => ({
      ...item,
      unitPrice: unitPrice && {...unitPrice, value: toMoney(unitPrice.value)},
    })),
  );
};
