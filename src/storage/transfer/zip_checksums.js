// fflate neither verifies nor reports checksums, so a damaged archive would
// import as altered text. Offsets are those of PKWARE's APPNOTE, section 4.3.
const END_RECORD = {signature: 0x06054b50, length: 22, directoryOffset: 16};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20, recordOffset: 8};
const ZIP64_END_RECORD = {directoryOffset: 48};
const ENTRY = {signature: 0x02014b50, length: 46, checksum: 16};
// The lengths of the name, the extra field and the comment that follow an entry.
const ENTRY_FIELD_LENGTH_OFFSETS = [28, 30, 32];
const IS_LITTLE_ENDIAN = true;

/**
 * Returns the CRC-32 of each entry, in the order of the central directory, as
 * signed integers like those of crc-32. Call it only for a ZIP that fflate
 * has listed and that has entries.
 */
export function readChecksums({buffer, byteOffset, byteLength}) {
  const view = new DataView(buffer, byteOffset, byteLength);
  const readInteger = offset => view.getInt32(offset, IS_LITTLE_ENDIAN);
  let endOffset = byteLength - END_RECORD.length;
  while (readInteger(endOffset) !== END_RECORD.signature) {
    endOffset--;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  let offset =
    readInteger(locatorOffset) === ZIP64_LOCATOR.signature
      ? readInteger(
          readInteger(locatorOffset + ZIP64_LOCATOR.recordOffset) +
            ZIP64_END_RECORD.directoryOffset,
        )
      : readInteger(endOffset + END_RECORD.directoryOffset);
  const checksums = [];
  while (readInteger(offset) === ENTRY.signature) {
    checksums.push(readInteger(offset + ENTRY.checksum));
    const entryOffset = offset;
    offset += ENTRY.length;
    for (const lengthOffset of ENTRY_FIELD_LENGTH_OFFSETS) {
      offset += view.getUint16(entryOffset + lengthOffset, IS_LITTLE_ENDIAN);
    }
  }
  return checksums;
}
