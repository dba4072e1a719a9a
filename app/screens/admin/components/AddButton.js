import { useNavigation } from '@react-navigation/native';

import IconButton from '../../../components/IconButton.js';

/** The round button of a list's header that opens the form `routeName`. */
export default function AddButton({ label, routeName }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate(routeName);
  return <IconButton icon="plus" label={label} color="onBrand" fill="brand" onPress={openForm} />;
}
