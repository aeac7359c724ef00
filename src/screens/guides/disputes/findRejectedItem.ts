import type {Guide, GuideItem} from '../../../../domain/api/guides';
import type {Rejection} from '../../../../domain/api/ledger';

/** The item that `rejection` names by id or by procedure code, or else the guide's only item. */
export const findRejectedItem = (
  {items}: Guide,
  rejection: Rejection,
): GuideItem | undefined => {
  if (rejection.procedureCode === null) {
    return items.length === 1 ? items[0] : undefined;
  }
  return (
    items.find(item => item.id === rejection.guideItemId) ??
    items.find(item => item.procedureCode === rejection.procedureCode)
  );
};
