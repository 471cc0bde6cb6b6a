paths:
  styles:
    get:
      operationId: listStyles
      summary: List the style catalogue
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/schemas/Style' }
        default: { $ref: ./common.yaml#/responses/Error }
  templates:
    get:
      operationId: listTemplates
      summary: List the map templates
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/schemas/MapTemplate' }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  StyleCategory:
    type: string
    enum: [cat-eye, doll, squirrel, natural, open-eye, wispy]
  Intensity: { type: string, enum: [subtle, medium, bold] }
  Style:
    type: object
    additionalProperties: false
    required:
      [id, name, category, overlayAsset, suitableShapes, zones, texture, intensity, description]
    properties:
      id: { type: string }
      name: { type: string }
      category: { $ref: '#/schemas/StyleCategory' }
      overlayAsset: { type: string, description: The preset that lash-geometry draws. }
      suitableShapes:
        type: array
        items: { $ref: ./common.yaml#/schemas/EyeShape }
      zones: { $ref: ./common.yaml#/schemas/Zones }
      texture: { $ref: ./common.yaml#/schemas/Texture }
      intensity: { $ref: '#/schemas/Intensity' }
      description: { type: string }
  MapTemplate:
    type: object
    additionalProperties: false
    required: [id, name, styleId, eyeShape, method, texture, zones]
    properties:
      id: { type: string }
      name: { type: string }
      styleId: { type: string }
      eyeShape: { $ref: ./common.yaml#/schemas/EyeShape }
      method: { $ref: ./common.yaml#/schemas/LashMethod }
      texture: { $ref: ./common.yaml#/schemas/Texture }
      zones: { $ref: ./common.yaml#/schemas/Zones }
