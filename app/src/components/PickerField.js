import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { createChoiceSearch } from '../utils/choiceSearch.js';
import Card from './Card.js';
import CardList from './CardList.js';
import ListRow, { ChoiceRow } from './ListRow.js';
import { ListTools } from './Page.js';
import SearchField from './SearchField.js';
import Sheet from './Sheet.js';
import { EmptyState } from './States.js';
import { FieldError } from './TextField.js';

/** One of a long list of `{ value, label, detail }`, picked in a sheet with a search field. */
export default function PickerField({ label, choices, value, error, onChange }) {
  const [query, setQuery] = useState(null);
  const searchChoices = useMemo(() => createChoiceSearch(choices), [choices]);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? (value || 'Choose');

  function open() {
    Keyboard.dismiss();
    setQuery('');
  }

  function choose(choice) {
    onChange(choice.value);
    setQuery(null);
  }

  return (
    <View>
      <Card title={label}>
        <ListRow
          title={chosen}
          aria-label={`${label}: ${chosen}`}
          endIcon="chevron-down"
          onPress={open}
        />
      </Card>
      <FieldError error={error} />
      {query !== null && (
        <Sheet tall title={label} onClose={() => setQuery(null)}>
          <ListTools>
            <SearchField label="Search" value={query} onChangeText={setQuery} />
          </ListTools>
          <CardList
            items={searchChoices(query)}
            renderRow={(choice) => (
              <ChoiceRow
                title={choice.label}
                detail={choice.detail}
                picked={choice.value === value}
                onPress={() => choose(choice)}
              />
            )}
            empty={
              <EmptyState
                icon="magnify"
                title="Nothing matches"
                message="Check the spelling, or try another word."
              />
            }
          />
        </Sheet>
      )}
    </View>
  );
}
