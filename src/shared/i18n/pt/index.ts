import {auth} from './auth';
import {capture} from './capture';
import {check} from './check';
import {common} from './common';
import {dashboard} from './dashboard';
import {entries} from './entries';
import {errors} from './errors';
import {guideDetail} from './guideDetail';
import {guideEdit} from './guideEdit';
import {guides} from './guides';
import {offline} from './offline';
import {organizations} from './organizations';
import {reasons} from './reasons';
import {registry} from './registry';
import {reports} from './reports';

export const pt = {
  ...auth,
  ...capture,
  ...check,
  ...common,
  ...dashboard,
  ...entries,
  ...errors,
  ...guideDetail,
  ...guideEdit,
  ...guides,
  ...offline,
  ...organizations,
  ...reasons,
  ...registry,
  ...reports,
};
