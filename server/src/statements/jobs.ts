import {applyBatch} from './applyBatch';
import {decideLines} from './decideLines';
import {discardBatch, undoBatch} from './discardBatch';
import {refreshBatch} from './refreshBatch';
import {runBatch} from './runBatch';
import {previewReading} from './statementFile';
import {uploadStatement} from './uploadStatement';

export const STATEMENT_JOBS = {
  uploadStatement,
  previewReading,
  runBatch,
  refreshBatch,
  decideLines,
  applyBatch,
  undoBatch,
  discardBatch,
};
