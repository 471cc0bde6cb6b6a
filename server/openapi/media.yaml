paths:
  mediaUpload:
    post:
      operationId: uploadMedia
      summary: Store an image of at most 25 MB and 64 megapixels
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Media' }
        default: { $ref: ./common.yaml#/responses/Error }
  media:
    get:
      operationId: getMedia
      summary: Read an image
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: size
          in: query
          required: false
          schema: { type: string, enum: [full, thumbnail] }
      responses:
        '200':
          description: Success.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  Media:
    type: object
    additionalProperties: false
    required: [mediaId, width, height]
    properties:
      mediaId: { type: string, format: uuid }
      width: { type: integer, minimum: 1 }
      height: { type: integer, minimum: 1 }
