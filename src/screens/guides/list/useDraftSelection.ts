import {useState} from 'react';

/** The selection mode of the guide list. `failures` maps a guide's id to the reason that it was not submitted. */
export const useDraftSelection = () => {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [failures, setFailures] = useState<Record<string, string>>({});

  const setSelected = (guideId: string, isSelected: boolean) =>
    setSelectedIds((ids = []) =>
      isSelected ? [...ids, guideId] : ids.filter(id => id !== guideId),
    );

  /** Leaves the failed guides selected, or ends the selection mode when there are none. */
  const finishSelection = (newFailures: Record<string, string> = {}) => {
    const failedIds = Object.keys(newFailures);
    setFailures(newFailures);
    setSelectedIds(failedIds.length > 0 ? failedIds : undefined);
  };

  return {
    isSelecting: selectedIds !== undefined,
    isSelected: (guideId: string) => Boolean(selectedIds?.includes(guideId)),
    failures,
    setSelected,
    setSelectedIds,
    finishSelection,
  };
};

export type DraftSelection = ReturnType<typeof useDraftSelection>;
