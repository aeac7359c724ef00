import type {IsoDate} from '../dates';
import type {Money} from '../money';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The server refuses to decode a photo with more pixels than this. */
export const MAX_PHOTO_PIXELS = 50_000_000;
/** The longest side, in pixels, of a photo as the app sends it and the server stores it. */
export const MAX_PHOTO_SIDE = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

/** A field whose confidence is below this value is highlighted for review. */
export const LOW_CONFIDENCE_THRESHOLD = 0.8;

export interface Attachment {
  id: string;
  mediaKey: string;
}

export interface ExtractedItem {
  procedureCode?: string;
  description?: string;
  quantity?: number;
  unitPrice?: Money;
}

/** A field that was not read is absent. */
export interface ExtractedFields {
  number?: string;
  payerNumber?: string;
  payerName?: string;
  ansRegistry?: string;
  agreementId?: string;
  patientName?: string;
  patientCard?: string;
  doctorName?: string;
  doctorRegistry?: string;
  doctorId?: string;
  serviceDate?: IsoDate;
  items?: ExtractedItem[];
}

export interface GuideReading {
  fields: ExtractedFields;
  /** Maps the path of each field, such as "items.0.unitPrice", to a value from 0 to 1. */
  confidence: Record<string, number>;
}

/** A failed extraction has no fields. */
export interface Extraction extends GuideReading {
  status: 'done' | 'failed';
}
