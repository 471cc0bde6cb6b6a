import type { Client, LashMap, Look } from '../../src/types/api.generated';

export const EDITED_COLLECTIONS = ['clients', 'maps', 'looks'] as const;

export type EditedCollection = (typeof EDITED_COLLECTIONS)[number];
export type EditedRecord = Client | LashMap | Look;

interface Version {
  deviceName: string;
  record: EditedRecord;
}

function getClientId(record: EditedRecord): string | null {
  return 'clientId' in record ? record.clientId : null;
}

/** Every version that the devices saved. Each has a unique name, which identifies it. */
export class EditHistory {
  private readonly versions: Version[] = [];
  private readonly deletedIds = new Set<string | null>();

  createUniqueName(): string {
    return `Version ${this.versions.length + 1}`;
  }

  addVersion(deviceName: string, record: EditedRecord) {
    this.versions.push({ deviceName, record });
  }

  addDeletion(id: string) {
    this.deletedIds.add(id);
  }

  /** Describes each edit that is missing from finalRecords without a newer edit or a deletion. */
  listViolations(finalRecords: EditedRecord[]): string[] {
    const recordIds = new Set(this.versions.map(({ record }) => record.id));
    return [...recordIds].flatMap((id) => {
      const versions = this.versions.filter(({ record }) => record.id === id);
      const finalRecord = finalRecords.find((record) => record.id === id);
      if (!finalRecord) {
        const isDeleted = this.deletedIds.has(id) || versions.some(this.belongsToDeletedClient);
        return isDeleted ? [] : [`${id} disappeared without a deletion`];
      }
      if (this.deletedIds.has(id)) return [`${id} returned after its deletion`];
      return versions
        .filter(({ record }) => record.updatedAt > finalRecord.updatedAt)
        .filter(({ record }) => record.name !== finalRecord.name)
        .filter((version) => !this.isRefusedWithLaterEdit(version, versions))
        .map(({ record }) => `${record.name} lost to the older ${finalRecord.name}`);
    });
  }

  private belongsToDeletedClient = ({ record }: Version): boolean =>
    this.deletedIds.has(getClientId(record));

  /** A queue holds one edit per record, so a refused edit takes the device's unsent ones along. */
  private isRefusedWithLaterEdit(version: Version, versions: Version[]): boolean {
    return versions
      .slice(versions.indexOf(version))
      .filter(({ deviceName }) => deviceName === version.deviceName)
      .some(this.belongsToDeletedClient);
  }
}
