import type { ReactElement } from 'react';
import { BLANK_PAD, hasSampleSlot } from '../../../music/pads';
import { EMPTY_BANK, type PadBank } from '../PadBank';
import { usePadSoundInfo } from '../usePadSoundInfo';
import { PadTile, type PadTileProps } from './PadTile';

interface Props extends Omit<PadTileProps, 'info' | 'isPlaceholder'> {
  bankStatus: PadBank['status'];
}

const PLACEHOLDER_PROPS = {
  pad: BLANK_PAD,
  info: undefined,
  owner: EMPTY_BANK.owner,
  canHaveEffects: false,
};

/** Keeps a tile's props unchanged until its sound is known, so that a first read renders each tile once. */
export function BankTile({ bankStatus, ...props }: Props): ReactElement {
  const info = usePadSoundInfo(props.owner, props.pad.slot);
  const lacksInfo = hasSampleSlot(props.pad) && !info;
  const isKnown =
    bankStatus === 'loaded' || (bankStatus === 'readingNames' && !lacksInfo);
  return isKnown ? (
    <PadTile {...props} info={info} isPlaceholder={false} />
  ) : (
    <PadTile {...props} {...PLACEHOLDER_PROPS} isPlaceholder />
  );
}
