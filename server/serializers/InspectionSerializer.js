// A signed inspection as the API sends it. Only staff are told which of them ran it.

const PhotoSerializer = require("./PhotoSerializer");

class InspectionSerializer {
  static summary(inspection, caller) {
    const { signatureKey } = inspection;
    return {
      id: inspection.id,
      unitId: inspection.unitId,
      unitRef: inspection.unitRef,
      timezone: inspection.timezone,
      bookingId: inspection.bookingId,
      signedAt: inspection.signedAt,
      receivedAt: inspection.receivedAt ?? inspection.signedAt,
      signerName: inspection.signerName,
      signatureKey,
      signature: signatureKey && {
        storageKey: signatureKey,
        ...PhotoSerializer.links(signatureKey, caller),
      },
      outcome: inspection.outcome,
      unapplied: inspection.unapplied,
      ...(caller.role === "staff" && { conductedByName: inspection.conductedByName }),
    };
  }

  static whole(inspection, caller) {
    return { ...InspectionSerializer.summary(inspection, caller), items: inspection.items };
  }
}

module.exports = InspectionSerializer;
