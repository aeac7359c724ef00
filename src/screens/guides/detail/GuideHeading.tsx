import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IsoDate} from '../../../../domain/dates';
import {AppText} from '../../../components/AppText';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {layout} from '../../../styles/layout';

interface GuideHeadingProps {
  guide: {
    patientName: string;
    agreementName?: string;
    doctorName?: string;
    serviceDate: IsoDate;
  };
  badge: ReactNode;
}

export const GuideHeading = ({guide, badge}: GuideHeadingProps) => {
  const {formatDate} = useFormat();
  return (
    <View testID="guide-heading" style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant="subheading" style={layout.fill}>
          {guide.patientName}
        </AppText>
        {badge}
      </View>
      <AppText variant="caption">
        {joinDetails(
          guide.agreementName,
          guide.doctorName,
          formatDate(guide.serviceDate),
        )}
      </AppText>
    </View>
  );
};
