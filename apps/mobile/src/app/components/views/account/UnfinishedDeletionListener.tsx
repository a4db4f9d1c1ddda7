import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  IS_DELETION_UNFINISHED,
  setDeletionUnfinished,
} from '../../../../client/account-deletion/delete-all-data';
import { useAccount } from '../../../providers/contexts';

/** Tells the user at launch, once, that the app closed before the server confirmed a deletion. */
export function UnfinishedDeletionListener() {
  const navigation = useNavigation();
  const account = useAccount();

  useEffect(() => {
    if (!account.localValues.get(IS_DELETION_UNFINISHED)) return;
    navigation.navigate('DeleteData', { wasInterrupted: true });
    void setDeletionUnfinished(account, false);
  }, [account, navigation]);

  return null;
}
