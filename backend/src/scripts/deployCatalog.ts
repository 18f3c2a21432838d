import { publishCatalog } from '../services/catalog/publishCatalog';
import { createScriptContext } from './createScriptContext';

void publishCatalog(createScriptContext().database).then(({ itemCount }) =>
  console.log(`Published ${itemCount} catalog items.`),
);
