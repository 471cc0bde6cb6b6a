paths:
  health:
    get:
      operationId: getHealth
      summary: Report whether the database answers
      security: []
      responses: &healthResponses
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: ./common.yaml#/responses/Error }
    head:
      operationId: checkHealth
      summary: The same check without a body, for load balancers
      security: []
      responses: *healthResponses
responses:
  Error:
    description: The request was refused or failed.
    content:
      application/json:
        schema: { $ref: '#/schemas/ApiError' }
schemas:
  ApiError:
    type: object
    additionalProperties: false
    required: [code, message]
    properties:
      code: { type: string }
      message: { type: string, description: Text that can be shown to the user. }
      field:
        type: string
        description: The request field that caused the error.
  EyeShape:
    type: string
    enum: [almond, round, hooded, monolid, upturned, downturned, deep-set, close-set, wide-set]
  EyeSide:
    type: string
    enum: [left, right]
    description: The wearer's side.
  Curl: { type: string, enum: [J, B, C, CC, D, L] }
  Texture: { type: string, enum: [classic, hybrid, volume, wispy, wet] }
  LashMethod: { type: string, enum: [extensions, clusters] }
  Zone:
    type: object
    additionalProperties: false
    required: [index, lengthMm, curl, thicknessMm]
    properties:
      index:
        type: integer
        minimum: 1
        maximum: 10
        description: 1 is the inner corner.
      lengthMm: { type: number, minimum: 6, maximum: 18 }
      curl: { $ref: '#/schemas/Curl' }
      thicknessMm: { type: number, minimum: 0.03, maximum: 0.2 }
  Zones:
    type: array
    minItems: 3
    maxItems: 10
    items: { $ref: '#/schemas/Zone' }
  Point:
    type: object
    additionalProperties: false
    required: [x, y]
    properties:
      x: { type: number }
      y: { type: number }
  Eye:
    type: object
    additionalProperties: false
    required: [side, upperLidPoints, lowerLidPoints, irisCenter, irisDiameterPixels]
    properties:
      side: { $ref: '#/schemas/EyeSide' }
      upperLidPoints:
        type: array
        minItems: 3
        maxItems: 32
        items: { $ref: '#/schemas/Point' }
      lowerLidPoints:
        type: array
        minItems: 3
        maxItems: 32
        items: { $ref: '#/schemas/Point' }
      creasePoints:
        type: array
        maxItems: 32
        items: { $ref: '#/schemas/Point' }
        description: Present when a crease is visible.
      irisCenter: { $ref: '#/schemas/Point' }
      irisDiameterPixels: { type: number, exclusiveMinimum: 0 }
    description: Points are in stored-photo pixels, from the inner to the outer corner.
