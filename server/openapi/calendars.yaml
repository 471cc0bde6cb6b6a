paths:
  connections:
    get:
      operationId: getCalendarConnections
      summary: Read the status of each calendar connection
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarConnections' }
        default: { $ref: ./common.yaml#/responses/Error }
  busyBlocks:
    get:
      operationId: listBusyBlocks
      summary: List busy times from connected calendars
      parameters:
        - name: from
          in: query
          required: true
          allowReserved: true
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: true
          allowReserved: true
          schema: { type: string, format: date-time }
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
                    items: { $ref: '#/schemas/BusyBlock' }
        default: { $ref: ./common.yaml#/responses/Error }
  google:
    post:
      operationId: connectGoogleCalendar
      summary: Start the OAuth flow
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [authorizationUrl]
                properties:
                  authorizationUrl: { type: string }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: completeGoogleConnection
      summary: Finish the OAuth flow
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, state]
              properties:
                code: { type: string, minLength: 1, maxLength: 2000 }
                state: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarConnections' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: disconnectGoogleCalendar
      summary: Remove the connection and revoke its grant
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  googleSync:
    post:
      operationId: syncGoogleCalendar
      summary: Read busy times now
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarConnections' }
        default: { $ref: ./common.yaml#/responses/Error }
  device:
    put:
      operationId: putDeviceBusyBlocks
      summary: Replace one device's busy times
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
              required: [busyBlocks]
              properties:
                busyBlocks:
                  type: array
                  maxItems: 5000
                  items: { $ref: '#/schemas/BusyBlock' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarConnections' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: disconnectDeviceCalendar
      summary: Remove one device's busy times
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  CalendarConnections:
    type: object
    additionalProperties: false
    required: [google, devices]
    properties:
      google:
        type: object
        additionalProperties: false
        required: [status, lastSyncedAt]
        properties:
          status:
            type: string
            enum: [not-set-up, disconnected, connected, revoked]
          lastSyncedAt: { type: [string, 'null'], format: date-time }
      devices:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [deviceId, lastSyncedAt]
          properties:
            deviceId: { type: string, format: uuid }
            lastSyncedAt: { type: string, format: date-time }
  BusyBlock:
    type: object
    additionalProperties: false
    required: [start, end]
    properties:
      start: { type: string, format: date-time }
      end: { type: string, format: date-time }
