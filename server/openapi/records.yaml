paths:
  clients:
    get:
      operationId: listClients
      summary: List the owner's clients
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
                    items: { $ref: '#/schemas/Client' }
        default: { $ref: ./common.yaml#/responses/Error }
  client:
    get:
      operationId: getClient
      summary: Read one record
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
              schema: { $ref: '#/schemas/Client' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putClient
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ClientInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Client' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteClient
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  photos:
    get:
      operationId: listPhotos
      summary: List the owner's photos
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
                    items: { $ref: '#/schemas/Photo' }
        default: { $ref: ./common.yaml#/responses/Error }
  photo:
    get:
      operationId: getPhoto
      summary: Read one record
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
              schema: { $ref: '#/schemas/Photo' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putPhoto
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PhotoInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Photo' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deletePhoto
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: ifUnused
          in: query
          description: Keeps the photo, and syncs it again, if another record refers to it.
          required: false
          schema: { type: boolean }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  maps:
    get:
      operationId: listLashMaps
      summary: List the owner's maps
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
                    items: { $ref: '#/schemas/LashMap' }
        default: { $ref: ./common.yaml#/responses/Error }
  lashMap:
    get:
      operationId: getLashMap
      summary: Read one record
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
              schema: { $ref: '#/schemas/LashMap' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putLashMap
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/LashMapInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/LashMap' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteLashMap
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  looks:
    get:
      operationId: listLooks
      summary: List the owner's looks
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
                    items: { $ref: '#/schemas/Look' }
        default: { $ref: ./common.yaml#/responses/Error }
  look:
    get:
      operationId: getLook
      summary: Read one record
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
              schema: { $ref: '#/schemas/Look' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putLook
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/LookInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Look' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteLook
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  inspirations:
    get:
      operationId: listInspirations
      summary: List the owner's inspirations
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
                    items: { $ref: '#/schemas/Inspiration' }
        default: { $ref: ./common.yaml#/responses/Error }
  inspiration:
    get:
      operationId: getInspiration
      summary: Read one record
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
              schema: { $ref: '#/schemas/Inspiration' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putInspiration
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/InspirationInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Inspiration' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteInspiration
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  services:
    get:
      operationId: listServices
      summary: List the owner's services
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
                    items: { $ref: '#/schemas/Service' }
        default: { $ref: ./common.yaml#/responses/Error }
  service:
    get:
      operationId: getService
      summary: Read one record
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
              schema: { $ref: '#/schemas/Service' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putService
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ServiceInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Service' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteService
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  consultations:
    get:
      operationId: listConsultations
      summary: List the owner's consultations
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
                    items: { $ref: '#/schemas/Consultation' }
        default: { $ref: ./common.yaml#/responses/Error }
  consultation:
    get:
      operationId: getConsultation
      summary: Read one record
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
              schema: { $ref: '#/schemas/Consultation' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putConsultation
      summary: Create or replace one record; the newest updatedAt wins
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ConsultationInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Consultation' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteConsultation
      summary: Delete one record
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  sync:
    get:
      operationId: pullChanges
      summary: Read changes and deletions since the cursor
      parameters:
        - name: cursor
          in: query
          required: false
          schema: { type: integer, minimum: 0, maximum: 9007199254740991 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/SyncPage' }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  Client:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        name,
        email,
        phone,
        notes,
        allergies,
        patchTestDate,
        source,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      email: { type: [string, 'null'], maxLength: 254 }
      phone: { type: [string, 'null'], maxLength: 40 }
      notes: { type: string, maxLength: 2000 }
      allergies: { type: string, maxLength: 500 }
      patchTestDate: { type: [string, 'null'], format: date }
      source: { type: string, enum: [manual, studio] }
  ClientInput:
    type: object
    required: [name, updatedAt]
    properties:
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      email: { type: [string, 'null'], maxLength: 254 }
      phone: { type: [string, 'null'], maxLength: 40 }
      notes: { type: string, maxLength: 2000 }
      allergies: { type: string, maxLength: 500 }
      patchTestDate: { type: [string, 'null'], format: date }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  Photo:
    type: object
    additionalProperties: false
    required: [id, ownerId, createdAt, updatedAt, clientId, mediaId, width, height]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      mediaId: { type: string, format: uuid }
      width: { type: integer, minimum: 1, maximum: 1600 }
      height: { type: integer, minimum: 1, maximum: 1600 }
  PhotoInput:
    type: object
    required: [mediaId, width, height, updatedAt]
    properties:
      clientId: { type: [string, 'null'], format: uuid }
      mediaId: { type: string, format: uuid }
      width: { type: integer, minimum: 1, maximum: 1600 }
      height: { type: integer, minimum: 1, maximum: 1600 }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  LashMap:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        clientId,
        name,
        eyeShape,
        zones,
        rightEyeZones,
        method,
        texture,
        overlayAsset,
        favourite,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      eyeShape: { $ref: ./common.yaml#/schemas/EyeShape }
      zones: { $ref: ./common.yaml#/schemas/Zones }
      rightEyeZones:
        oneOf:
          - { $ref: ./common.yaml#/schemas/Zones }
          - { type: 'null' }
      method: { $ref: ./common.yaml#/schemas/LashMethod }
      texture: { $ref: ./common.yaml#/schemas/Texture }
      overlayAsset: { type: string, maxLength: 40 }
      favourite: { type: boolean }
  LashMapInput:
    type: object
    required: [name, eyeShape, zones, method, updatedAt]
    properties:
      clientId: { type: [string, 'null'], format: uuid }
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      eyeShape: { $ref: ./common.yaml#/schemas/EyeShape }
      zones: { $ref: ./common.yaml#/schemas/Zones }
      rightEyeZones:
        oneOf:
          - { $ref: ./common.yaml#/schemas/Zones }
          - { type: 'null' }
      method: { $ref: ./common.yaml#/schemas/LashMethod }
      texture: { $ref: ./common.yaml#/schemas/Texture }
      overlayAsset: { type: string, maxLength: 40 }
      favourite: { type: boolean }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  EyeTransform:
    type: object
    additionalProperties: false
    required: [x, y, scale, rotation, mirror]
    properties:
      x: { type: number }
      y: { type: number }
      scale: { type: number, minimum: 0.1, maximum: 10 }
      rotation: { type: number }
      mirror: { type: boolean }
    description: Photo pixels and degrees about the lid's center. mirror swaps the inner and outer ends.
  LashDesign:
    type: object
    additionalProperties: false
    required: [zones, rightEyeZones, texture, method]
    properties:
      zones: { $ref: ./common.yaml#/schemas/Zones }
      rightEyeZones:
        oneOf:
          - { $ref: ./common.yaml#/schemas/Zones }
          - { type: 'null' }
      texture: { $ref: ./common.yaml#/schemas/Texture }
      method: { $ref: ./common.yaml#/schemas/LashMethod }
      overlayAsset: { type: string, maxLength: 40 }
    description: What the renderer needs to draw a set.
  LookDrawing:
    type: object
    additionalProperties: false
    required: [eyes, design, seed]
    properties:
      eyes:
        type: array
        minItems: 1
        maxItems: 2
        items: { $ref: ./common.yaml#/schemas/Eye }
      design: { $ref: '#/schemas/LashDesign' }
      seed: { type: integer, minimum: 0, maximum: 2147483647 }
    description: A copy of what a look was drawn with, so that it reopens unchanged.
  Look:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        clientId,
        name,
        photoId,
        styleId,
        mapId,
        transform,
        drawing,
        favourite,
        renderMediaId,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      name: { type: string, maxLength: 80 }
      photoId: { type: string, format: uuid }
      styleId: { type: [string, 'null'], maxLength: 60 }
      mapId: { type: [string, 'null'], format: uuid }
      transform:
        type: object
        additionalProperties: false
        required: [left, right]
        properties:
          left: { $ref: '#/schemas/EyeTransform' }
          right: { $ref: '#/schemas/EyeTransform' }
      drawing:
        oneOf:
          - { $ref: '#/schemas/LookDrawing' }
          - { type: 'null' }
      favourite: { type: boolean }
      renderMediaId: { type: string, format: uuid }
  LookInput:
    type: object
    required: [photoId, transform, renderMediaId, updatedAt]
    properties:
      clientId: { type: [string, 'null'], format: uuid }
      name: { type: string, maxLength: 80 }
      photoId: { type: string, format: uuid }
      styleId: { type: [string, 'null'], maxLength: 60 }
      mapId: { type: [string, 'null'], format: uuid }
      transform:
        type: object
        additionalProperties: false
        required: [left, right]
        properties:
          left: { $ref: '#/schemas/EyeTransform' }
          right: { $ref: '#/schemas/EyeTransform' }
      drawing:
        oneOf:
          - { $ref: '#/schemas/LookDrawing' }
          - { type: 'null' }
      favourite: { type: boolean }
      renderMediaId: { type: string, format: uuid }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  Inspiration:
    type: object
    additionalProperties: false
    required: [id, ownerId, createdAt, updatedAt, clientId, photoId, note]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      photoId: { type: string, format: uuid }
      note: { type: string, maxLength: 2000 }
  InspirationInput:
    type: object
    required: [photoId, updatedAt]
    properties:
      clientId: { type: [string, 'null'], format: uuid }
      photoId: { type: string, format: uuid }
      note: { type: string, maxLength: 2000 }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  Service:
    type: object
    additionalProperties: false
    required: [id, ownerId, createdAt, updatedAt, name, durationMin, priceText]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      durationMin: { type: integer, minimum: 5, maximum: 600 }
      priceText: { type: string, maxLength: 40 }
  ServiceInput:
    type: object
    required: [name, durationMin, updatedAt]
    properties:
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      durationMin: { type: integer, minimum: 5, maximum: 600 }
      priceText: { type: string, maxLength: 40 }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  Consultation:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        clientId,
        answers,
        currentStep,
        photoId,
        analysisId,
        styleId,
        lookId,
        mapId,
        status,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId: { type: [string, 'null'], format: uuid }
      answers: { $ref: ./analyses.yaml#/schemas/ConsultationAnswers }
      currentStep:
        type: string
        enum: [client, capture, analysis, try-on, map, book]
      photoId: { type: [string, 'null'], format: uuid }
      analysisId: { type: [string, 'null'], format: uuid }
      styleId: { type: [string, 'null'], maxLength: 60 }
      lookId: { type: [string, 'null'], format: uuid }
      mapId: { type: [string, 'null'], format: uuid }
      status: { type: string, enum: [draft, submitted, complete] }
  ConsultationInput:
    type: object
    required: [status, updatedAt]
    properties:
      clientId: { type: [string, 'null'], format: uuid }
      answers: { $ref: ./analyses.yaml#/schemas/ConsultationAnswers }
      currentStep:
        type: string
        enum: [client, capture, analysis, try-on, map, book]
      photoId: { type: [string, 'null'], format: uuid }
      analysisId: { type: [string, 'null'], format: uuid }
      styleId: { type: [string, 'null'], maxLength: 60 }
      lookId: { type: [string, 'null'], format: uuid }
      mapId: { type: [string, 'null'], format: uuid }
      status: { type: string, enum: [draft, submitted, complete] }
      updatedAt: { type: string, format: date-time }
      mutationId: { type: string, minLength: 1, maxLength: 100 }
      createdAt: { type: string, format: date-time }
  CollectionName:
    type: string
    enum:
      [
        clients,
        photos,
        analyses,
        maps,
        looks,
        inspirations,
        services,
        consultations,
        appointments,
        availability,
        studio,
      ]
  SyncPage:
    type: object
    additionalProperties: false
    required: [cursor, hasMore, changes, deletions]
    properties:
      cursor: { type: integer, minimum: 0 }
      hasMore: { type: boolean }
      changes:
        type: object
        additionalProperties: false
        properties:
          clients:
            type: array
            items: { $ref: '#/schemas/Client' }
          photos:
            type: array
            items: { $ref: '#/schemas/Photo' }
          analyses:
            type: array
            items: { $ref: ./analyses.yaml#/schemas/Analysis }
          maps:
            type: array
            items: { $ref: '#/schemas/LashMap' }
          looks:
            type: array
            items: { $ref: '#/schemas/Look' }
          inspirations:
            type: array
            items: { $ref: '#/schemas/Inspiration' }
          services:
            type: array
            items: { $ref: '#/schemas/Service' }
          consultations:
            type: array
            items: { $ref: '#/schemas/Consultation' }
          appointments:
            type: array
            items: { $ref: ./booking.yaml#/schemas/Appointment }
          availability:
            type: array
            items: { $ref: ./booking.yaml#/schemas/Availability }
          studio:
            type: array
            items: { $ref: ./studio.yaml#/schemas/Studio }
      deletions:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [collection, id]
          properties:
            collection: { $ref: '#/schemas/CollectionName' }
            id: { type: string, format: uuid }
