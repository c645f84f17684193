import { HELP_LINES } from '@glowworm/domain/helpLines';
import { colors, sizes } from '../../utils/tokens';
import { CheckIcon } from '../common/icons';
import { MenuGroup, MenuRow } from '../common/Menu';
import { Sheet } from '../common/Sheet';

const OPTIONS = [...Object.entries(HELP_LINES), [null, { country: 'Somewhere else' }]];

export function CountrySheet({ selectedCode, onSelect, onClose }) {
  function selectCountry(regionCode) {
    onSelect(regionCode);
    onClose();
  }

  return (
    <Sheet title="Where are you?" onClose={onClose}>
      <MenuGroup role="radiogroup" aria-label="Country">
        {OPTIONS.map(([regionCode, { country }]) => (
          <MenuRow
            key={country}
            role="radio"
            aria-checked={regionCode === selectedCode}
            label={country}
            accessory={
              regionCode === selectedCode && <CheckIcon size={sizes.icon} color={colors.glow} />
            }
            onPress={() => selectCountry(regionCode)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
