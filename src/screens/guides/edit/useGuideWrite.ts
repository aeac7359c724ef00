import {useRef, useState} from 'react';
import {v7 as createUuid} from 'uuid';
import type {CreateGuideRequest, Guide} from '../../../../domain/api/guides';
import type {GuideWrite} from '../../../network/writeGuide';
import {useOrganizationId} from '../../../shared/hooks/useOrganizationId';
import type {QueuedDraft} from '../../../shared/redux/queueSlice';
import {toGuideFields} from './guideFormValues';

/** What the form edits: a queued draft, a saved guide, or else a new guide that starts from `prefill`. */
export interface GuideFormSource {
  queuedDraft?: QueuedDraft;
  guide?: Guide;
  prefill?: Partial<CreateGuideRequest>;
}

const toBase = (guide: Guide): GuideWrite['base'] => ({
  version: guide.version,
  fields: toGuideFields(guide),
});

const getInitialBase = ({queuedDraft, guide}: GuideFormSource) => {
  if (queuedDraft) {
    // Saving a draft that another user deleted creates it again.
    return queuedDraft.error?.code === 'not_found' ? null : queuedDraft.base;
  }
  return guide ? toBase(guide) : null;
};

/** Tracks the server state that the form's edits are based on. A background refetch does not advance it. */
export const useGuideWrite = (source: GuideFormSource) => {
  const {queuedDraft, guide, prefill} = source;
  const organizationId = useOrganizationId();
  const [guideId] = useState(
    () => (queuedDraft ?? guide ?? prefill)?.id ?? createUuid(),
  );
  const [base, setBase] = useState(() => getInitialBase(source));
  const sentFields = useRef(
    queuedDraft ? [...queuedDraft.earlierFields, queuedDraft.fields] : [],
  );

  /** Returns the write of `fields`, and records it as an earlier write for the next one. */
  const startWrite = (fields: CreateGuideRequest): GuideWrite => {
    const earlierFields = sentFields.current;
    sentFields.current = [...earlierFields, fields];
    return {guideId, organizationId, fields, base, earlierFields};
  };

  return {
    guideId,
    baseFields: base?.fields,
    startWrite,
    setBaseGuide: (latestGuide: Guide) => setBase(toBase(latestGuide)),
  };
};
