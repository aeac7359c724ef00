import {DarkTitleBar} from '../../components/layout/DarkTitleBar';
import type {ScreenProps} from '../../routes/stack';
import {DashboardLayout} from './DashboardLayout';

/** The dashboard of one agreement. */
export const PayerScreen = ({route}: ScreenProps<'Payer'>) => (
  <DashboardLayout
    titleBar={<DarkTitleBar title={route.params.payerName} exitKind="back" />}
    agreementId={route.params.agreementId}
  />
);
