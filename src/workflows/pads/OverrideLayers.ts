import isEqual from 'fast-deep-equal';
import { hasPad } from '../../music/pads';
import { getPadKey, type PadAddress } from '../../storage/PadOverrideStore';
import type { ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import type { PadOverride } from './padValues';
import type { PadTarget } from './writeOverrides';

export interface OverrideLayer {
  home: ProjectHome;
  pads: readonly PadId[];
  /** Compared by identity: pass the same function again, and pads that stay in the layer are not touched. */
  override: PadOverride;
  /** A pad leaves the layer when it gets another sound. */
  isBoundToSound?: boolean;
}

/** The overrides that are requested, and those that the unit is known to have. */
export class OverrideLayers {
  readonly layersByName = new Map<string, OverrideLayer>();
  private readonly appliedByKey = new Map<string, PadTarget>();

  /** The layers' overrides for one pad, in the order that the layers were added. */
  private getTarget({ home, pad }: PadAddress): PadTarget {
    const overrides = [...this.layersByName.values()]
      .filter(layer => isEqual(layer.home, home))
      .filter(layer => hasPad(layer.pads, pad))
      .map(layer => layer.override);
    return { home, pad, overrides };
  }

  /** The pads whose requested overrides are not known to be on the unit, among the layers' and `storedPads`. */
  listDirtyTargets(storedPads: readonly PadAddress[]): PadTarget[] {
    const layerPads = [...this.layersByName.values()].flatMap(
      ({ home, pads }) => pads.map(pad => ({ home, pad })),
    );
    const addresses = [
      ...layerPads,
      ...storedPads,
      ...this.appliedByKey.values(),
    ];
    const addressesByKey = new Map(
      addresses.map(address => [getPadKey(address), address]),
    );
    return [...addressesByKey.values()]
      .map(address => this.getTarget(address))
      .filter(
        target =>
          !isEqual(
            target.overrides,
            this.appliedByKey.get(getPadKey(target))?.overrides,
          ),
      );
  }

  removeReplacedPads(home: ProjectHome, replacedPads: readonly PadId[]): void {
    for (const [name, layer] of this.layersByName) {
      if (layer.isBoundToSound && isEqual(layer.home, home)) {
        const pads = layer.pads.filter(id => !hasPad(replacedPads, id));
        this.layersByName.set(name, { ...layer, pads });
      }
    }
  }

  markUnknown(addresses: readonly PadAddress[]): void {
    addresses.forEach(address => this.appliedByKey.delete(getPadKey(address)));
  }

  markApplied(targets: readonly PadTarget[]): void {
    targets
      .filter(target => target.overrides.length > 0)
      .forEach(target => this.appliedByKey.set(getPadKey(target), target));
  }

  markAllUnknown(): void {
    this.appliedByKey.clear();
  }
}
