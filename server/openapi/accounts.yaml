paths:
  signUp:
    post:
      operationId: signUp
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, displayName, role]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                password: { type: string, minLength: 8, maxLength: 200 }
                displayName: { type: string, minLength: 1, maxLength: 80, pattern: \S }
                role: { $ref: '#/schemas/Role' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: ./common.yaml#/responses/Error }
  logIn:
    post:
      operationId: logIn
      summary: Sign in with e-mail and password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: ./common.yaml#/responses/Error }
  logOut:
    post:
      operationId: logOut
      summary: End the current session
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  passwordReset:
    post:
      operationId: requestPasswordReset
      summary: Mail a single-use reset link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, minLength: 3, maxLength: 254 }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  appleNonce:
    post:
      operationId: createAppleNonce
      summary: Issue a single-use nonce for Sign in with Apple
      security: []
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [nonce]
                properties:
                  nonce: { type: string }
        default: { $ref: ./common.yaml#/responses/Error }
  appleSignIn:
    post:
      operationId: signInWithApple
      summary:
        Sign in with Apple; a first sign-in without role and displayName answers 422 role_required and can be
        repeated
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [identityToken, authorizationCode, nonce]
              properties:
                identityToken: { type: string, minLength: 1, maxLength: 4000 }
                authorizationCode: { type: string, minLength: 1, maxLength: 1000 }
                nonce: { type: string, minLength: 1, maxLength: 100 }
                displayName: { type: string, minLength: 1, maxLength: 80, pattern: \S }
                role: { $ref: '#/schemas/Role' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Session' }
        default: { $ref: ./common.yaml#/responses/Error }
  account:
    get:
      operationId: getAccount
      summary: Read the account
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/User' }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateAccount
      summary: Change the name or role
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { type: string, minLength: 1, maxLength: 80, pattern: \S }
                role: { $ref: '#/schemas/Role' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/User' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteAccount
      summary: Delete the account and all that it owns
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  accountExport:
    get:
      operationId: exportAccount
      summary: Stream every record and photo as a ZIP file
      responses:
        '200':
          description: Success.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  Role: { type: string, enum: [artist, diy] }
  User:
    type: object
    additionalProperties: false
    required: [id, email, role, displayName, createdAt]
    properties:
      id: { type: string, format: uuid }
      email: { type: [string, 'null'] }
      role: { $ref: '#/schemas/Role' }
      displayName: { type: string }
      createdAt: { type: string, format: date-time }
  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties:
      token: { type: string }
      user: { $ref: '#/schemas/User' }
