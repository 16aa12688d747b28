export interface LicenceEntry {
  name: string;
  /** An SPDX expression, where the package declares one. */
  licence: string;
  /** Empty if the package contains no licence file. */
  text: string;
}
