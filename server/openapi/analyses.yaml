paths:
  analyses:
    get:
      operationId: listAnalyses
      summary: List the owner's analyses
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
                    items: { $ref: '#/schemas/Analysis' }
        default: { $ref: ./common.yaml#/responses/Error }
    post:
      operationId: createAnalysis
      summary: Analyse a photo; waits up to 2 s for the result
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [photoId]
              properties:
                photoId: { type: string, format: uuid }
                id: { type: string, format: uuid }
                answers: { $ref: '#/schemas/ConsultationAnswers' }
                eyeSide: { $ref: ./common.yaml#/schemas/EyeSide }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Analysis' }
        default: { $ref: ./common.yaml#/responses/Error }
  analysis:
    get:
      operationId: getAnalysis
      summary: Read an analysis
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Analysis' }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateAnalysis
      summary: Rank again without running the model, or move to a client
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                eyeShape: { $ref: ./common.yaml#/schemas/EyeShape }
                answers: { $ref: '#/schemas/ConsultationAnswers' }
                clientId: { type: [string, 'null'], format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Analysis' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteAnalysis
      summary: Delete an analysis
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  styleFits:
    get:
      operationId: listStyleFits
      summary: List every style with its fit and reason
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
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
                    items: { $ref: '#/schemas/StyleFit' }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  ConsultationAnswers:
    type: object
    description: The named answers refine the ranking. Any others are only stored.
    maxProperties: 30
    propertyNames: { maxLength: 60 }
    unevaluatedProperties:
      anyOf:
        - { type: string, maxLength: 500 }
        - { type: number }
        - { type: boolean }
    properties:
      intensity: { $ref: ./catalogue.yaml#/schemas/Intensity }
      goal: { type: string, enum: [lift, balance] }
      wearsGlasses: { type: boolean }
      naturalLashLength: { type: string, enum: [short, medium, long] }
      naturalLashDirection: { type: string, enum: [upward, straight, downward] }
      naturalLashStrength: { type: string, enum: [weak, normal, strong] }
      method: { $ref: ./common.yaml#/schemas/LashMethod }
  Recommendation:
    type: object
    additionalProperties: false
    required: [styleId, score, reason, supportingReasons, zones, fitNotes, warnings]
    properties:
      styleId: { type: string }
      score: { type: number, minimum: 0, maximum: 1 }
      reason: { type: string }
      supportingReasons:
        type: array
        items: { type: string }
      zones: { $ref: ./common.yaml#/schemas/Zones }
      fitNotes:
        type: array
        items: { type: string }
        description: How the zones differ from the catalogue's, and why.
      warnings:
        type: array
        items: { type: string }
  StyleFit:
    type: object
    additionalProperties: false
    required: [styleId, score, isSuitable, reason, supportingReasons, zones, fitNotes, warnings]
    properties:
      styleId: { type: string }
      score: { type: number, minimum: 0, maximum: 1 }
      isSuitable: { type: boolean }
      reason: { type: string }
      supportingReasons:
        type: array
        items: { type: string }
      zones: { $ref: ./common.yaml#/schemas/Zones }
      fitNotes:
        type: array
        items: { type: string }
        description: How the zones differ from the catalogue's, and why.
      warnings:
        type: array
        items: { type: string }
  Analysis:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        clientId,
        photoId,
        status,
        error,
        eyeShape,
        detectedEyeShape,
        features,
        recommendations,
        rankedStyleIds,
        eyes,
        measurements,
        shapeScores,
        answers,
        photoQualityWarnings,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      photoId: { type: string, format: uuid }
      status: { type: string, enum: [pending, done, failed] }
      error: { type: [string, 'null'] }
      eyeShape:
        oneOf:
          - { $ref: ./common.yaml#/schemas/EyeShape }
          - { type: 'null' }
      detectedEyeShape:
        oneOf:
          - { $ref: ./common.yaml#/schemas/EyeShape }
          - { type: 'null' }
      features:
        type: array
        items: { type: string }
        description: Chip labels.
      recommendations:
        type: array
        items: { $ref: '#/schemas/Recommendation' }
      rankedStyleIds:
        type: array
        items: { type: string }
        description: The whole catalogue, best match first.
      eyes:
        type: array
        items: { $ref: ./common.yaml#/schemas/Eye }
      measurements:
        oneOf:
          - { $ref: ./measurements.yaml#/schemas/EyeMeasurements }
          - { type: 'null' }
      shapeScores:
        oneOf:
          - { $ref: ./measurements.yaml#/schemas/ShapeScores }
          - { type: 'null' }
      answers: { $ref: '#/schemas/ConsultationAnswers' }
      photoQualityWarnings:
        type: array
        items: { $ref: ./measurements.yaml#/schemas/PhotoQualityWarning }
