import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button';
import ItemRow from './ItemRow';

/** The first page of some items. The rest are a tap away, on a screen with this `title` and these `filters`. */
export default function ItemRows({ page, title, filters }) {
  const navigation = useNavigation();
  return (
    <>
      {page.items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      {page.next && (
        <Button variant="link" title="See all" onPress={() => navigation.navigate('ItemList', { title, ...filters })} />
      )}
    </>
  );
}
