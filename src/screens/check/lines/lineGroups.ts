import type {BatchLine, LineGroup} from '../../../../domain/api/statements';

export const getActiveLines = ({lines}: LineGroup): BatchLine[] =>
  lines.filter(line => !line.decision.ignored);

export const hasDecision = ({lines}: LineGroup): boolean =>
  lines.some(line => Object.keys(line.decision).length > 0);
