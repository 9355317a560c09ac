import { listChoiceOptions, type ChoiceOption } from '@/components/ui/choiceOption';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AGE_BANDS, IDEA_CATEGORIES, MESS_LEVELS } from '@/domain/enums';
import { formatCount } from '@/domain/text';

import { CATEGORY_LABELS, MESS_LABELS } from '../labels';
import type { IdeaFilters } from './ideaSearch';
import type { IdeaSearch } from './useIdeaSearch';

type FilterSheetProps = {
  search: IdeaSearch;
  isOpen: boolean;
  onApply: () => void;
  onCancel: () => void;
};

const ANY_OPTION = { value: null, label: 'Any' };

const PROPS_OPTIONS: ChoiceOption<IdeaFilters['props']>[] = [
  { value: 'none', label: 'No props' },
  { value: 'common', label: 'Things at home' },
];

const MINUTES_OPTIONS = [2, 5, 10].map((value) => ({ value, label: `${value} min` }));

export function FilterSheet({ search, isOpen, onApply, onCancel }: FilterSheetProps) {
  const { ideas, filters, changeFilters } = search;
  return (
    <Sheet
      isOpen={isOpen}
      title="Filters"
      onClose={onCancel}
      action={{ label: `Show ${formatCount(ideas.length, 'idea')}`, onPress: onApply }}
    >
      <SingleChoiceChips
        label="Category"
        options={[ANY_OPTION, ...listChoiceOptions(IDEA_CATEGORIES, CATEGORY_LABELS)]}
        value={filters.category}
        onChange={(category) => changeFilters({ category })}
      />
      <SingleChoiceChips
        label="Age band"
        options={[ANY_OPTION, ...listChoiceOptions(AGE_BANDS)]}
        value={filters.ageBand}
        onChange={(ageBand) => changeFilters({ ageBand })}
      />
      <SingleChoiceChips
        label="Mess level"
        options={[ANY_OPTION, ...listChoiceOptions(MESS_LEVELS, MESS_LABELS)]}
        value={filters.mess}
        onChange={(mess) => changeFilters({ mess })}
      />
      <SingleChoiceChips
        label="Props needed"
        options={[ANY_OPTION, ...PROPS_OPTIONS]}
        value={filters.props}
        onChange={(props) => changeFilters({ props })}
      />
      <SingleChoiceChips
        label="Ready within"
        options={[ANY_OPTION, ...MINUTES_OPTIONS]}
        value={filters.maxMinutes}
        onChange={(maxMinutes) => changeFilters({ maxMinutes })}
      />
      <SettingsGroup>
        <SwitchRow
          label="Our own ideas"
          icon="edit-3"
          isOn={filters.isOwn}
          onChange={(isOwn) => changeFilters({ isOwn })}
        />
        <SwitchRow
          label="Marked “Not for us”"
          icon="eye-off"
          isOn={filters.isExcluded}
          onChange={(isExcluded) => changeFilters({ isExcluded })}
        />
      </SettingsGroup>
    </Sheet>
  );
}
