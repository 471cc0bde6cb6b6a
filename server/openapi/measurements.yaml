schemas:
  ShapeScores:
    type: object
    additionalProperties: false
    required: [almond, round, hooded, monolid, upturned, downturned, deep-set, close-set, wide-set]
    properties:
      almond: { type: number, minimum: 0, maximum: 1 }
      round: { type: number, minimum: 0, maximum: 1 }
      hooded: { type: number, minimum: 0, maximum: 1 }
      monolid: { type: number, minimum: 0, maximum: 1 }
      upturned: { type: number, minimum: 0, maximum: 1 }
      downturned: { type: number, minimum: 0, maximum: 1 }
      deep-set: { type: number, minimum: 0, maximum: 1 }
      close-set: { type: number, minimum: 0, maximum: 1 }
      wide-set: { type: number, minimum: 0, maximum: 1 }
    description: 0.5 or more means that the trait is present. A trait that the photo cannot show scores 0.
  EyeMeasurements:
    type: object
    additionalProperties: false
    required:
      [eyeWidthMm, eyeHeightMm, apertureRatio, canthalTiltDegrees, spacingRatio, browGapMm, lidType]
    properties:
      eyeWidthMm: { type: number }
      eyeHeightMm: { type: number }
      apertureRatio: { type: number, description: Height over width. }
      canthalTiltDegrees:
        type: [number, 'null']
        description: Positive when the outer corner is higher.
      spacingRatio:
        type: [number, 'null']
        description: Distance between the inner corners over eye width.
      browGapMm: { type: [number, 'null'] }
      lidType:
        oneOf:
          - { type: string, enum: [crease, hooded, monolid, deep-set] }
          - { type: 'null' }
    description: null marks what the photo cannot show.
  PhotoQualityWarning:
    type: string
    enum: [smile, pose, blur, dark, small, one-eye]
