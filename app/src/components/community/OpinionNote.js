import { DISCLOSURE } from '@aliquot/core/orders/labels';
import { Text } from '../kit';

export const OpinionNote = () => <Text variant="fine">Members’ own views. {DISCLOSURE}</Text>;
