import {applyBatch} from './applyBatch';
import {runBatch} from './runBatch';
import {uploadStatement} from './uploadStatement';

export const STATEMENT_JOBS = {uploadStatement, runBatch, applyBatch};
