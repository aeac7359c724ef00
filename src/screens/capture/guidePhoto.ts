import type {Attachment, Extraction} from '../../../domain/api/attachments';

/** What Capture passes to the guide form. */
export interface GuidePhoto {
  attachment: Attachment;
  extraction: Extraction;
}
