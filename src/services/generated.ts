import { baseApi as api } from "../api";
export const addTagTypes = [
  "system",
  "organizations",
  "account",
  "media",
  "reviews",
  "summary",
  "alerts",
  "auth",
  "blocks",
  "categories",
  "events",
  "favorites",
  "news",
  "officeRates",
  "officialRates",
  "quotes",
  "tags",
  "covers",
  "geocoding",
  "imports",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      checkLiveness: build.query<CheckLivenessResponse, CheckLivenessArgs>({
        query: () => ({ url: `/health/live` }),
        providesTags: ["system"],
      }),
      checkReadiness: build.query<CheckReadinessResponse, CheckReadinessArgs>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["system"],
      }),
      getConfig: build.query<GetConfigResponse, GetConfigArgs>({
        query: () => ({ url: `/config` }),
        providesTags: ["system"],
      }),
      searchOrganizations: build.query<
        SearchOrganizationsResponse,
        SearchOrganizationsArgs
      >({
        query: (queryArg) => ({
          url: `/organizations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            mode: queryArg.mode,
            tags: queryArg.tags,
            categoryId: queryArg.categoryId,
            openNow: queryArg.openNow,
            lat: queryArg.lat,
            lng: queryArg.lng,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["organizations"],
      }),
      listPins: build.query<ListPinsResponse, ListPinsArgs>({
        query: (queryArg) => ({
          url: `/organizations/pins`,
          params: {
            q: queryArg.q,
            mode: queryArg.mode,
            tags: queryArg.tags,
            categoryId: queryArg.categoryId,
            openNow: queryArg.openNow,
            south: queryArg.south,
            north: queryArg.north,
            west: queryArg.west,
            east: queryArg.east,
            zoom: queryArg.zoom,
          },
        }),
        providesTags: ["organizations"],
      }),
      getAccount: build.query<GetAccountResponse, GetAccountArgs>({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      deleteAccount: build.mutation<DeleteAccountResponse, DeleteAccountArgs>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account", "media", "organizations", "reviews"],
      }),
      updateAccount: build.mutation<UpdateAccountResponse, UpdateAccountArgs>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["account", "media", "reviews"],
      }),
      getAccountSummary: build.query<
        GetAccountSummaryResponse,
        GetAccountSummaryArgs
      >({
        query: () => ({ url: `/me/summary` }),
        providesTags: ["account", "summary"],
      }),
      listAlerts: build.query<ListAlertsResponse, ListAlertsArgs>({
        query: () => ({ url: `/me/alerts` }),
        providesTags: ["alerts"],
      }),
      saveAlert: build.mutation<SaveAlertResponse, SaveAlertArgs>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.alertInput,
        }),
        invalidatesTags: ["alerts", "summary"],
      }),
      deleteAlert: build.mutation<DeleteAlertResponse, DeleteAlertArgs>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["alerts", "summary"],
      }),
      requestCode: build.mutation<RequestCodeResponse, RequestCodeArgs>({
        query: (queryArg) => ({
          url: `/auth/codes`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      createSession: build.mutation<CreateSessionResponse, CreateSessionArgs>({
        query: (queryArg) => ({
          url: `/auth/sessions`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      deleteSession: build.mutation<DeleteSessionResponse, DeleteSessionArgs>({
        query: () => ({ url: `/auth/sessions/current`, method: "DELETE" }),
        invalidatesTags: ["auth"],
      }),
      listBlocks: build.query<ListBlocksResponse, ListBlocksArgs>({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["blocks"],
      }),
      blockUser: build.mutation<BlockUserResponse, BlockUserArgs>({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["blocks", "reviews", "media", "summary"],
      }),
      unblockUser: build.mutation<UnblockUserResponse, UnblockUserArgs>({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["blocks", "reviews", "media", "summary"],
      }),
      listCategories: build.query<ListCategoriesResponse, ListCategoriesArgs>({
        query: () => ({ url: `/categories` }),
        providesTags: ["categories"],
      }),
      listEvents: build.query<ListEventsResponse, ListEventsArgs>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
            period: queryArg.period,
          },
        }),
        providesTags: ["events"],
      }),
      getEvent: build.query<GetEventResponse, GetEventArgs>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["events"],
      }),
      listFavorites: build.query<ListFavoritesResponse, ListFavoritesArgs>({
        query: (queryArg) => ({
          url: `/me/favorites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["favorites"],
      }),
      addFavorite: build.mutation<AddFavoriteResponse, AddFavoriteArgs>({
        query: (queryArg) => ({
          url: `/me/favorites/${encodeURIComponent(String(queryArg.organizationId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["favorites", "summary"],
      }),
      removeFavorite: build.mutation<
        RemoveFavoriteResponse,
        RemoveFavoriteArgs
      >({
        query: (queryArg) => ({
          url: `/me/favorites/${encodeURIComponent(String(queryArg.organizationId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["favorites", "summary"],
      }),
      listMedia: build.query<ListMediaResponse, ListMediaArgs>({
        query: (queryArg) => ({
          url: `/media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["media"],
      }),
      uploadMedia: build.mutation<UploadMediaResponse, UploadMediaArgs>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["media", "summary"],
      }),
      listMyMedia: build.query<ListMyMediaResponse, ListMyMediaArgs>({
        query: (queryArg) => ({
          url: `/me/media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["media"],
      }),
      deleteMedia: build.mutation<DeleteMediaResponse, DeleteMediaArgs>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["media", "summary"],
      }),
      reportMedia: build.mutation<ReportMediaResponse, ReportMediaArgs>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/reports`,
          method: "POST",
        }),
        invalidatesTags: ["media", "summary"],
      }),
      listNews: build.query<ListNewsResponse, ListNewsArgs>({
        query: (queryArg) => ({
          url: `/news`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["news"],
      }),
      getArticle: build.query<GetArticleResponse, GetArticleArgs>({
        query: (queryArg) => ({
          url: `/news/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["news"],
      }),
      listOfficeRates: build.query<
        ListOfficeRatesResponse,
        ListOfficeRatesArgs
      >({
        query: (queryArg) => ({
          url: `/rates/offices`,
          params: {
            currency: queryArg.currency,
            sort: queryArg.sort,
            openNow: queryArg.openNow,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["officeRates"],
      }),
      listOrganizationRates: build.query<
        ListOrganizationRatesResponse,
        ListOrganizationRatesArgs
      >({
        query: (queryArg) => ({
          url: `/organizations/${encodeURIComponent(String(queryArg.id))}/rates`,
        }),
        providesTags: ["officeRates"],
      }),
      listOfficialRates: build.query<
        ListOfficialRatesResponse,
        ListOfficialRatesArgs
      >({
        query: (queryArg) => ({
          url: `/official-rates`,
          params: {
            currencies: queryArg.currencies,
          },
        }),
        providesTags: ["officialRates"],
      }),
      getOrganization: build.query<
        GetOrganizationResponse,
        GetOrganizationArgs
      >({
        query: (queryArg) => ({
          url: `/organizations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["organizations", "favorites"],
      }),
      listQuotes: build.query<ListQuotesResponse, ListQuotesArgs>({
        query: () => ({ url: `/quotes` }),
        providesTags: ["quotes"],
      }),
      getQuoteHistory: build.query<
        GetQuoteHistoryResponse,
        GetQuoteHistoryArgs
      >({
        query: (queryArg) => ({
          url: `/quotes/${encodeURIComponent(String(queryArg["symbol"]))}/history`,
          params: {
            range: queryArg.range,
          },
        }),
        providesTags: ["quotes"],
      }),
      listOrganizationReviews: build.query<
        ListOrganizationReviewsResponse,
        ListOrganizationReviewsArgs
      >({
        query: (queryArg) => ({
          url: `/organizations/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["reviews"],
      }),
      listOwnReviews: build.query<ListOwnReviewsResponse, ListOwnReviewsArgs>({
        query: (queryArg) => ({
          url: `/me/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            organizationId: queryArg.organizationId,
          },
        }),
        providesTags: ["reviews"],
      }),
      saveReview: build.mutation<SaveReviewResponse, SaveReviewArgs>({
        query: (queryArg) => ({
          url: `/reviews`,
          method: "POST",
          body: queryArg.reviewInput,
        }),
        invalidatesTags: ["reviews", "organizations", "favorites", "summary"],
      }),
      deleteReview: build.mutation<DeleteReviewResponse, DeleteReviewArgs>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["reviews", "organizations", "favorites", "summary"],
      }),
      reportReview: build.mutation<ReportReviewResponse, ReportReviewArgs>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/reports`,
          method: "POST",
        }),
        invalidatesTags: ["reviews", "summary"],
      }),
      listTags: build.query<ListTagsResponse, ListTagsArgs>({
        query: (queryArg) => ({
          url: `/tags`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
          },
        }),
        providesTags: ["tags"],
      }),
      listEditorCategories: build.query<
        ListEditorCategoriesResponse,
        ListEditorCategoriesArgs
      >({
        query: () => ({ url: `/editor/categories` }),
        providesTags: ["categories"],
      }),
      createCategory: build.mutation<
        CreateCategoryResponse,
        CreateCategoryArgs
      >({
        query: (queryArg) => ({
          url: `/editor/categories`,
          method: "POST",
          body: queryArg.categoryCreate,
        }),
        invalidatesTags: ["categories"],
      }),
      getEditorCategory: build.query<
        GetEditorCategoryResponse,
        GetEditorCategoryArgs
      >({
        query: (queryArg) => ({
          url: `/editor/categories/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["categories"],
      }),
      updateCategory: build.mutation<
        UpdateCategoryResponse,
        UpdateCategoryArgs
      >({
        query: (queryArg) => ({
          url: `/editor/categories/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.categoryUpdate,
        }),
        invalidatesTags: [
          "categories",
          "organizations",
          "favorites",
          "summary",
        ],
      }),
      deleteCategory: build.mutation<
        DeleteCategoryResponse,
        DeleteCategoryArgs
      >({
        query: (queryArg) => ({
          url: `/editor/categories/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["categories", "summary"],
      }),
      uploadCover: build.mutation<UploadCoverResponse, UploadCoverArgs>({
        query: (queryArg) => ({
          url: `/editor/images`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["covers"],
      }),
      getEditorSummary: build.query<
        GetEditorSummaryResponse,
        GetEditorSummaryArgs
      >({
        query: () => ({ url: `/editor/summary` }),
        providesTags: ["summary"],
      }),
      listEditorEvents: build.query<
        ListEditorEventsResponse,
        ListEditorEventsArgs
      >({
        query: (queryArg) => ({
          url: `/editor/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            q: queryArg.q,
          },
        }),
        providesTags: ["events"],
      }),
      createEvent: build.mutation<CreateEventResponse, CreateEventArgs>({
        query: (queryArg) => ({
          url: `/editor/events`,
          method: "POST",
          body: queryArg.eventCreate,
        }),
        invalidatesTags: ["events", "summary"],
      }),
      getEditorEvent: build.query<GetEditorEventResponse, GetEditorEventArgs>({
        query: (queryArg) => ({
          url: `/editor/events/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["events"],
      }),
      updateEvent: build.mutation<UpdateEventResponse, UpdateEventArgs>({
        query: (queryArg) => ({
          url: `/editor/events/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: ["events", "summary"],
      }),
      deleteEvent: build.mutation<DeleteEventResponse, DeleteEventArgs>({
        query: (queryArg) => ({
          url: `/editor/events/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["events", "summary"],
      }),
      geocodeAddress: build.query<GeocodeAddressResponse, GeocodeAddressArgs>({
        query: (queryArg) => ({
          url: `/editor/geocode`,
          params: {
            address: queryArg.address,
          },
        }),
        providesTags: ["geocoding"],
      }),
      createOrganizationImport: build.mutation<
        CreateOrganizationImportResponse,
        CreateOrganizationImportArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-imports`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["imports"],
      }),
      listOrganizationImports: build.query<
        ListOrganizationImportsResponse,
        ListOrganizationImportsArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      getOrganizationImport: build.query<
        GetOrganizationImportResponse,
        GetOrganizationImportArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["imports"],
      }),
      applyOrganizationImport: build.mutation<
        ApplyOrganizationImportResponse,
        ApplyOrganizationImportArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-imports/${encodeURIComponent(String(queryArg.id))}/apply`,
          method: "POST",
        }),
        invalidatesTags: ["imports"],
      }),
      exportOrganizations: build.query<
        ExportOrganizationsResponse,
        ExportOrganizationsArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-exports`,
          params: {
            format: queryArg.format,
          },
        }),
        providesTags: ["imports"],
      }),
      getOrganizationTemplate: build.query<
        GetOrganizationTemplateResponse,
        GetOrganizationTemplateArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organization-template`,
          params: {
            format: queryArg.format,
          },
        }),
        providesTags: ["imports"],
      }),
      listModerationMedia: build.query<
        ListModerationMediaResponse,
        ListModerationMediaArgs
      >({
        query: (queryArg) => ({
          url: `/editor/moderation/media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["media"],
      }),
      moderateMedia: build.mutation<ModerateMediaResponse, ModerateMediaArgs>({
        query: (queryArg) => ({
          url: `/editor/moderation/media/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.mediaDecision,
        }),
        invalidatesTags: ["media", "summary"],
      }),
      listEditorNews: build.query<ListEditorNewsResponse, ListEditorNewsArgs>({
        query: (queryArg) => ({
          url: `/editor/news`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            q: queryArg.q,
          },
        }),
        providesTags: ["news"],
      }),
      createArticle: build.mutation<CreateArticleResponse, CreateArticleArgs>({
        query: (queryArg) => ({
          url: `/editor/news`,
          method: "POST",
          body: queryArg.newsCreate,
        }),
        invalidatesTags: ["news", "summary"],
      }),
      getEditorArticle: build.query<
        GetEditorArticleResponse,
        GetEditorArticleArgs
      >({
        query: (queryArg) => ({
          url: `/editor/news/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["news"],
      }),
      updateArticle: build.mutation<UpdateArticleResponse, UpdateArticleArgs>({
        query: (queryArg) => ({
          url: `/editor/news/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.newsUpdate,
        }),
        invalidatesTags: ["news", "summary"],
      }),
      deleteArticle: build.mutation<DeleteArticleResponse, DeleteArticleArgs>({
        query: (queryArg) => ({
          url: `/editor/news/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["news", "summary"],
      }),
      listEditorOfficeRates: build.query<
        ListEditorOfficeRatesResponse,
        ListEditorOfficeRatesArgs
      >({
        query: () => ({ url: `/editor/office-rates` }),
        providesTags: ["officeRates"],
      }),
      saveOfficeRates: build.mutation<
        SaveOfficeRatesResponse,
        SaveOfficeRatesArgs
      >({
        query: (queryArg) => ({
          url: `/editor/office-rates`,
          method: "PUT",
          body: queryArg.officeRateBatch,
        }),
        invalidatesTags: ["officeRates", "summary"],
      }),
      deleteOfficeRate: build.mutation<
        DeleteOfficeRateResponse,
        DeleteOfficeRateArgs
      >({
        query: (queryArg) => ({
          url: `/editor/office-rates/${encodeURIComponent(String(queryArg.organizationId))}/${encodeURIComponent(String(queryArg.currency))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["officeRates", "summary"],
      }),
      listEditorOrganizations: build.query<
        ListEditorOrganizationsResponse,
        ListEditorOrganizationsArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organizations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            isArchived: queryArg.isArchived,
          },
        }),
        providesTags: ["organizations"],
      }),
      createOrganization: build.mutation<
        CreateOrganizationResponse,
        CreateOrganizationArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organizations`,
          method: "POST",
          body: queryArg.organizationCreate,
        }),
        invalidatesTags: [
          "organizations",
          "categories",
          "tags",
          "favorites",
          "reviews",
          "officeRates",
          "events",
          "summary",
        ],
      }),
      getEditorOrganization: build.query<
        GetEditorOrganizationResponse,
        GetEditorOrganizationArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organizations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["organizations"],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationResponse,
        UpdateOrganizationArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organizations/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.organizationUpdate,
        }),
        invalidatesTags: [
          "organizations",
          "categories",
          "tags",
          "favorites",
          "reviews",
          "officeRates",
          "events",
          "summary",
        ],
      }),
      deleteOrganization: build.mutation<
        DeleteOrganizationResponse,
        DeleteOrganizationArgs
      >({
        query: (queryArg) => ({
          url: `/editor/organizations/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "organizations",
          "categories",
          "tags",
          "favorites",
          "reviews",
          "officeRates",
          "events",
          "summary",
        ],
      }),
      listModeratedReviews: build.query<
        ListModeratedReviewsResponse,
        ListModeratedReviewsArgs
      >({
        query: (queryArg) => ({
          url: `/editor/moderation/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["reviews"],
      }),
      moderateReview: build.mutation<
        ModerateReviewResponse,
        ModerateReviewArgs
      >({
        query: (queryArg) => ({
          url: `/editor/moderation/reviews/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.reviewDecision,
        }),
        invalidatesTags: ["reviews", "organizations", "favorites", "summary"],
      }),
      listUsers: build.query<ListUsersResponse, ListUsersArgs>({
        query: (queryArg) => ({
          url: `/editor/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            suspended: queryArg.suspended,
          },
        }),
        providesTags: ["account"],
      }),
      suspendUser: build.mutation<SuspendUserResponse, SuspendUserArgs>({
        query: (queryArg) => ({
          url: `/editor/users/${encodeURIComponent(String(queryArg.id))}/suspension`,
          method: "PUT",
        }),
        invalidatesTags: ["account", "media", "reviews"],
      }),
      liftSuspension: build.mutation<
        LiftSuspensionResponse,
        LiftSuspensionArgs
      >({
        query: (queryArg) => ({
          url: `/editor/users/${encodeURIComponent(String(queryArg.id))}/suspension`,
          method: "DELETE",
        }),
        invalidatesTags: ["account", "media", "reviews"],
      }),
      listEditorTags: build.query<ListEditorTagsResponse, ListEditorTagsArgs>({
        query: (queryArg) => ({
          url: `/editor/tags`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
          },
        }),
        providesTags: ["tags"],
      }),
      createTag: build.mutation<CreateTagResponse, CreateTagArgs>({
        query: (queryArg) => ({
          url: `/editor/tags`,
          method: "POST",
          body: queryArg.tagCreate,
        }),
        invalidatesTags: ["tags"],
      }),
      getEditorTag: build.query<GetEditorTagResponse, GetEditorTagArgs>({
        query: (queryArg) => ({
          url: `/editor/tags/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["tags"],
      }),
      renameTag: build.mutation<RenameTagResponse, RenameTagArgs>({
        query: (queryArg) => ({
          url: `/editor/tags/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.tagUpdate,
        }),
        invalidatesTags: ["tags", "organizations"],
      }),
      deleteTag: build.mutation<DeleteTagResponse, DeleteTagArgs>({
        query: (queryArg) => ({
          url: `/editor/tags/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["tags", "organizations"],
      }),
      mergeTag: build.mutation<MergeTagResponse, MergeTagArgs>({
        query: (queryArg) => ({
          url: `/editor/tags/${encodeURIComponent(String(queryArg.id))}/merge`,
          method: "POST",
          body: queryArg.tagMerge,
        }),
        invalidatesTags: ["tags", "organizations"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type CheckLivenessResponse =
  /** status 200 Successful Response */ Health;
export type CheckLivenessArgs = void;
export type CheckReadinessResponse =
  /** status 200 Successful Response */ Health;
export type CheckReadinessArgs = void;
export type GetConfigResponse = /** status 200 Successful Response */ AppConfig;
export type GetConfigArgs = void;
export type SearchOrganizationsResponse =
  /** status 200 Successful Response */ SearchPage;
export type SearchOrganizationsArgs = {
  cursor?: string | null;
  limit?: number;
  q?: string;
  mode?: SearchMode;
  tags?: string[];
  categoryId?: string | null;
  openNow?: boolean;
  lat?: number | null;
  lng?: number | null;
  sort?: SearchSort;
};
export type ListPinsResponse = /** status 200 Successful Response */ PinPage;
export type ListPinsArgs = {
  q?: string;
  mode?: SearchMode;
  tags?: string[];
  categoryId?: string | null;
  openNow?: boolean;
  south?: number;
  north?: number;
  west?: number;
  east?: number;
  /** The map's zoom level. With it, numerous matches are merged into `clusters`. */
  zoom?: number | null;
};
export type GetAccountResponse = /** status 200 Successful Response */ Account;
export type GetAccountArgs = void;
export type DeleteAccountResponse = unknown;
export type DeleteAccountArgs = void;
export type UpdateAccountResponse =
  /** status 200 Successful Response */ Account;
export type UpdateAccountArgs = {
  accountUpdate: AccountUpdate;
};
export type GetAccountSummaryResponse =
  /** status 200 Successful Response */ AccountSummary;
export type GetAccountSummaryArgs = void;
export type ListAlertsResponse =
  /** status 200 Successful Response */ PageAlert;
export type ListAlertsArgs = void;
export type SaveAlertResponse = /** status 200 Successful Response */ Alert;
export type SaveAlertArgs = {
  id: string;
  alertInput: AlertInput;
};
export type DeleteAlertResponse = unknown;
export type DeleteAlertArgs = {
  id: string;
};
export type RequestCodeResponse =
  /** status 202 Successful Response */ CodeDelivery;
export type RequestCodeArgs = {
  codeRequest: CodeRequest;
};
export type CreateSessionResponse =
  /** status 201 Successful Response */ Session;
export type CreateSessionArgs = {
  signInRequest: SignInRequest;
};
export type DeleteSessionResponse = unknown;
export type DeleteSessionArgs = void;
export type ListBlocksResponse =
  /** status 200 Successful Response */ PageBlockedUser;
export type ListBlocksArgs = {
  cursor?: string | null;
  limit?: number;
};
export type BlockUserResponse = unknown;
export type BlockUserArgs = {
  userId: string;
};
export type UnblockUserResponse = unknown;
export type UnblockUserArgs = {
  userId: string;
};
export type ListCategoriesResponse =
  /** status 200 Successful Response */ PageCategoryItem;
export type ListCategoriesArgs = void;
export type ListEventsResponse =
  /** status 200 Successful Response */ PageEventSummary;
export type ListEventsArgs = {
  cursor?: string | null;
  limit?: number;
  category?: EventCategory | null;
  period?: EventPeriod;
};
export type GetEventResponse =
  /** status 200 Successful Response */ EventDetail;
export type GetEventArgs = {
  id: string;
};
export type ListFavoritesResponse =
  /** status 200 Successful Response */ PageFavoriteOrganization;
export type ListFavoritesArgs = {
  cursor?: string | null;
  limit?: number;
};
export type AddFavoriteResponse = unknown;
export type AddFavoriteArgs = {
  organizationId: string;
};
export type RemoveFavoriteResponse = unknown;
export type RemoveFavoriteArgs = {
  organizationId: string;
};
export type ListMediaResponse =
  /** status 200 Successful Response */ PagePublicMedia;
export type ListMediaArgs = {
  cursor?: string | null;
  limit?: number;
};
export type UploadMediaResponse =
  /** status 201 Successful Response */ OwnMedia;
export type UploadMediaArgs = {
  "Idempotency-Key"?: string | null;
  body: {
    file: Blob;
    caption?: string;
  };
};
export type ListMyMediaResponse =
  /** status 200 Successful Response */ PageOwnMedia;
export type ListMyMediaArgs = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteMediaResponse = unknown;
export type DeleteMediaArgs = {
  id: string;
};
export type ReportMediaResponse = unknown;
export type ReportMediaArgs = {
  id: string;
};
export type ListNewsResponse =
  /** status 200 Successful Response */ PageNewsSummary;
export type ListNewsArgs = {
  cursor?: string | null;
  limit?: number;
  scope?: NewsScope | null;
};
export type GetArticleResponse =
  /** status 200 Successful Response */ NewsArticle;
export type GetArticleArgs = {
  id: string;
};
export type ListOfficeRatesResponse =
  /** status 200 Successful Response */ OfficeRanking;
export type ListOfficeRatesArgs = {
  currency?: OfficeCurrency;
  sort?: OfficeSort;
  openNow?: boolean;
  lat?: number | null;
  lng?: number | null;
};
export type ListOrganizationRatesResponse =
  /** status 200 Successful Response */ PageOfficeRateItem;
export type ListOrganizationRatesArgs = {
  id: string;
};
export type ListOfficialRatesResponse =
  /** status 200 Successful Response */ PageOfficialRateItem;
export type ListOfficialRatesArgs = {
  /** ISO codes to keep; empty keeps all. */
  currencies?: string[];
};
export type GetOrganizationResponse =
  /** status 200 Successful Response */ OrganizationDetail;
export type GetOrganizationArgs = {
  id: string;
};
export type ListQuotesResponse =
  /** status 200 Successful Response */ PageQuote;
export type ListQuotesArgs = void;
export type GetQuoteHistoryResponse =
  /** status 200 Successful Response */ QuoteHistory;
export type GetQuoteHistoryArgs = {
  symbol: QuoteSymbol;
  range?: HistoryRange;
};
export type ListOrganizationReviewsResponse =
  /** status 200 Successful Response */ PageReviewItem;
export type ListOrganizationReviewsArgs = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListOwnReviewsResponse =
  /** status 200 Successful Response */ PageOwnReview;
export type ListOwnReviewsArgs = {
  cursor?: string | null;
  limit?: number;
  organizationId?: string | null;
};
export type SaveReviewResponse =
  /** status 200 Successful Response */ OwnReview;
export type SaveReviewArgs = {
  reviewInput: ReviewInput;
};
export type DeleteReviewResponse = unknown;
export type DeleteReviewArgs = {
  id: string;
};
export type ReportReviewResponse = unknown;
export type ReportReviewArgs = {
  id: string;
};
export type ListTagsResponse =
  /** status 200 Successful Response */ PageTagItem;
export type ListTagsArgs = {
  cursor?: string | null;
  limit?: number;
  q?: string;
};
export type ListEditorCategoriesResponse =
  /** status 200 Successful Response */ PageEditorCategory;
export type ListEditorCategoriesArgs = void;
export type CreateCategoryResponse =
  /** status 201 Successful Response */ EditorCategory;
export type CreateCategoryArgs = {
  categoryCreate: CategoryCreate;
};
export type GetEditorCategoryResponse =
  /** status 200 Successful Response */ EditorCategory;
export type GetEditorCategoryArgs = {
  id: string;
};
export type UpdateCategoryResponse =
  /** status 200 Successful Response */ EditorCategory;
export type UpdateCategoryArgs = {
  id: string;
  categoryUpdate: CategoryUpdate;
};
export type DeleteCategoryResponse = unknown;
export type DeleteCategoryArgs = {
  id: string;
};
export type UploadCoverResponse =
  /** status 201 Successful Response */ CoverImage;
export type UploadCoverArgs = {
  body: {
    file: Blob;
  };
};
export type GetEditorSummaryResponse =
  /** status 200 Successful Response */ EditorSummary;
export type GetEditorSummaryArgs = void;
export type ListEditorEventsResponse =
  /** status 200 Successful Response */ PageEditorEventSummary;
export type ListEditorEventsArgs = {
  cursor?: string | null;
  limit?: number;
  status?: EventStatus | null;
  q?: string;
};
export type CreateEventResponse =
  /** status 201 Successful Response */ EditorEvent;
export type CreateEventArgs = {
  eventCreate: EventCreate;
};
export type GetEditorEventResponse =
  /** status 200 Successful Response */ EditorEvent;
export type GetEditorEventArgs = {
  id: string;
};
export type UpdateEventResponse =
  /** status 200 Successful Response */ EditorEvent;
export type UpdateEventArgs = {
  id: string;
  eventUpdate: EventUpdate;
};
export type DeleteEventResponse = unknown;
export type DeleteEventArgs = {
  id: string;
};
export type GeocodeAddressResponse =
  /** status 200 Successful Response */ GeocodeResults;
export type GeocodeAddressArgs = {
  address: string;
};
export type CreateOrganizationImportResponse =
  /** status 202 Successful Response */ OrganizationImportDetail;
export type CreateOrganizationImportArgs = {
  dryRun?: boolean;
  body: {
    file: Blob;
  };
};
export type ListOrganizationImportsResponse =
  /** status 200 Successful Response */ PageOrganizationImportSummary;
export type ListOrganizationImportsArgs = {
  cursor?: string | null;
  limit?: number;
};
export type GetOrganizationImportResponse =
  /** status 200 Successful Response */ OrganizationImportDetail;
export type GetOrganizationImportArgs = {
  id: string;
};
export type ApplyOrganizationImportResponse =
  /** status 202 Successful Response */ OrganizationImportDetail;
export type ApplyOrganizationImportArgs = {
  id: string;
};
export type ExportOrganizationsResponse =
  /** status 200 Successful Response */ Blob;
export type ExportOrganizationsArgs = {
  format?: ExportFormat;
};
export type GetOrganizationTemplateResponse =
  /** status 200 Successful Response */ Blob;
export type GetOrganizationTemplateArgs = {
  format?: ExportFormat;
};
export type ListModerationMediaResponse =
  /** status 200 Successful Response */ PageModeratedMedia;
export type ListModerationMediaArgs = {
  cursor?: string | null;
  limit?: number;
  /** By default, pending and reported items. */
  status?: MediaModerationFilter | null;
};
export type ModerateMediaResponse =
  /** status 200 Successful Response */ ModeratedMedia;
export type ModerateMediaArgs = {
  id: string;
  mediaDecision: MediaDecision;
};
export type ListEditorNewsResponse =
  /** status 200 Successful Response */ PageEditorNewsSummary;
export type ListEditorNewsArgs = {
  cursor?: string | null;
  limit?: number;
  status?: NewsStatus | null;
  q?: string;
};
export type CreateArticleResponse =
  /** status 201 Successful Response */ EditorNewsArticle;
export type CreateArticleArgs = {
  newsCreate: NewsCreate;
};
export type GetEditorArticleResponse =
  /** status 200 Successful Response */ EditorNewsArticle;
export type GetEditorArticleArgs = {
  id: string;
};
export type UpdateArticleResponse =
  /** status 200 Successful Response */ EditorNewsArticle;
export type UpdateArticleArgs = {
  id: string;
  newsUpdate: NewsUpdate;
};
export type DeleteArticleResponse = unknown;
export type DeleteArticleArgs = {
  id: string;
};
export type ListEditorOfficeRatesResponse =
  /** status 200 Successful Response */ PageEditorOfficeRate;
export type ListEditorOfficeRatesArgs = void;
export type SaveOfficeRatesResponse =
  /** status 200 Successful Response */ PageEditorOfficeRate;
export type SaveOfficeRatesArgs = {
  officeRateBatch: OfficeRateBatch;
};
export type DeleteOfficeRateResponse = unknown;
export type DeleteOfficeRateArgs = {
  organizationId: string;
  currency: OfficeCurrency;
};
export type ListEditorOrganizationsResponse =
  /** status 200 Successful Response */ PageEditorOrganizationSummary;
export type ListEditorOrganizationsArgs = {
  cursor?: string | null;
  limit?: number;
  q?: string;
  isArchived?: boolean;
};
export type CreateOrganizationResponse =
  /** status 201 Successful Response */ EditorOrganization;
export type CreateOrganizationArgs = {
  organizationCreate: OrganizationCreate;
};
export type GetEditorOrganizationResponse =
  /** status 200 Successful Response */ EditorOrganization;
export type GetEditorOrganizationArgs = {
  id: string;
};
export type UpdateOrganizationResponse =
  /** status 200 Successful Response */ EditorOrganization;
export type UpdateOrganizationArgs = {
  id: string;
  organizationUpdate: OrganizationUpdate;
};
export type DeleteOrganizationResponse = unknown;
export type DeleteOrganizationArgs = {
  id: string;
};
export type ListModeratedReviewsResponse =
  /** status 200 Successful Response */ PageModeratedReview;
export type ListModeratedReviewsArgs = {
  cursor?: string | null;
  limit?: number;
  status?: ReviewStatus;
};
export type ModerateReviewResponse =
  /** status 200 Successful Response */ ModeratedReview;
export type ModerateReviewArgs = {
  id: string;
  reviewDecision: ReviewDecision;
};
export type ListUsersResponse =
  /** status 200 Successful Response */ PageModeratedUser;
export type ListUsersArgs = {
  cursor?: string | null;
  limit?: number;
  suspended?: boolean | null;
};
export type SuspendUserResponse = unknown;
export type SuspendUserArgs = {
  id: string;
};
export type LiftSuspensionResponse = unknown;
export type LiftSuspensionArgs = {
  id: string;
};
export type ListEditorTagsResponse =
  /** status 200 Successful Response */ PageEditorTag;
export type ListEditorTagsArgs = {
  cursor?: string | null;
  limit?: number;
  q?: string;
};
export type CreateTagResponse = /** status 201 Successful Response */ EditorTag;
export type CreateTagArgs = {
  tagCreate: TagCreate;
};
export type GetEditorTagResponse =
  /** status 200 Successful Response */ EditorTag;
export type GetEditorTagArgs = {
  id: string;
};
export type RenameTagResponse = /** status 200 Successful Response */ EditorTag;
export type RenameTagArgs = {
  id: string;
  tagUpdate: TagUpdate;
};
export type DeleteTagResponse = unknown;
export type DeleteTagArgs = {
  id: string;
};
export type MergeTagResponse = /** status 200 Successful Response */ EditorTag;
export type MergeTagArgs = {
  id: string;
  tagMerge: TagMerge;
};
export type Health = {
  status: "ok";
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type Position = {
  lat: number;
  lng: number;
};
export type Bounds = {
  south: number;
  north: number;
  west: number;
  east: number;
};
export type City = {
  nameRu: string;
  nameKk: string;
  center: Position;
  bounds: Bounds;
  utcOffsetMinutes: number;
};
export type AppConfig = {
  city: City;
  publicUrl: string;
  contactEmail: string;
};
export type CategoryIcon =
  | "pharmacy"
  | "clinic"
  | "dentist"
  | "food"
  | "cafe"
  | "bar"
  | "exchange"
  | "bank"
  | "shop"
  | "grocery"
  | "clothes"
  | "electronics"
  | "flowers"
  | "home"
  | "car"
  | "fuel"
  | "transport"
  | "beauty"
  | "education"
  | "sport"
  | "hotel"
  | "culture"
  | "leisure"
  | "government"
  | "service"
  | "other";
export type CategorySummary = {
  id: string;
  nameRu: string;
  nameKk: string;
  /** The category's own icon, else the inherited one. */
  icon: CategoryIcon;
};
export type OpenState = "open" | "closed" | "unknown";
export type OpenStatus = {
  state: OpenState;
  changesAt: string | null;
};
export type OrganizationSummary = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  category: CategorySummary | null;
  phone: string | null;
  ratingAverage: string | null;
  ratingCount: number;
  openStatus: OpenStatus;
  isExchangeOffice: boolean;
  isArchived: boolean;
};
export type SearchPage = {
  items: OrganizationSummary[];
  nextCursor?: string | null;
  /** The text searched for in place of `q`. */
  correctedQuery: string | null;
};
export type SearchMode = "all" | "name" | "address" | "category" | "tags";
export type SearchSort = "rating" | "distance";
export type Pin = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  openStatus: OpenStatus;
};
export type PinCluster = {
  lat: number;
  lng: number;
  count: number;
};
export type PinPage = {
  items: Pin[];
  nextCursor?: string | null;
  /** Stand for the matches that `items` omits. */
  clusters: PinCluster[];
  /** More organizations match; the best rated are included. */
  truncated: boolean;
  /** The text searched for in place of `q`. */
  correctedQuery: string | null;
};
export type Role = "user" | "editor";
export type Language = "ru" | "kk";
export type Account = {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  language: Language;
  pushToken: string | null;
  isSuspended: boolean;
  createdAt: string;
};
export type AccountUpdate = {
  displayName?: string | null;
  language?: Language | null;
  pushToken?: string | null;
};
export type AccountSummary = {
  favoriteCount: number;
  reviewCount: number;
  mediaCount: number;
  alertCount: number;
  blockCount: number;
};
export type QuoteSymbol = "USDKZT" | "EURKZT" | "RUBKZT" | "BRENT" | "XAU";
export type AlertWindow = "1h" | "24h";
export type Alert = {
  id: string;
  symbol: QuoteSymbol;
  thresholdPct: number;
  window: AlertWindow;
  enabled: boolean;
  lastFiredAt: string | null;
};
export type PageAlert = {
  items: Alert[];
  nextCursor?: string | null;
};
export type AlertInput = {
  symbol: QuoteSymbol;
  thresholdPct: number;
  window: AlertWindow;
  enabled?: boolean;
};
export type CodeDelivery = {
  resendAfterSeconds: number;
};
export type CodeRequest = {
  email: string;
};
export type Session = {
  token: string;
  user: Account;
};
export type SignInRequest = {
  email: string;
  code: string;
};
export type BlockedUser = {
  userId: string;
  displayName: string;
  createdAt: string;
};
export type PageBlockedUser = {
  items: BlockedUser[];
  nextCursor?: string | null;
};
export type CategoryItem = {
  id: string;
  nameRu: string;
  nameKk: string;
  /** The category's own icon, else the inherited one. */
  icon: CategoryIcon;
  parentId: string | null;
  /** Includes the descendants' organizations. */
  organizationCount: number;
};
export type PageCategoryItem = {
  items: CategoryItem[];
  nextCursor?: string | null;
};
export type EventCategory =
  | "cinema"
  | "theatre"
  | "exhibition"
  | "gathering"
  | "contest"
  | "sport"
  | "other";
export type EventStatus = "draft" | "published" | "cancelled";
export type EventSummary = {
  id: string;
  title: string;
  category: EventCategory;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or the end of the starting day in city time. */
  effectiveEndsAt: string;
  venueText: string;
  organizationId: string | null;
  priceText: string | null;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  status: EventStatus;
};
export type PageEventSummary = {
  items: EventSummary[];
  nextCursor?: string | null;
};
export type EventPeriod = "today" | "weekend" | "any";
export type EventDetail = {
  id: string;
  title: string;
  category: EventCategory;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or the end of the starting day in city time. */
  effectiveEndsAt: string;
  venueText: string;
  organizationId: string | null;
  priceText: string | null;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  status: EventStatus;
  descriptionMd: string;
  ticketUrl: string | null;
  organizationName: string | null;
  lat: number | null;
  lng: number | null;
};
export type FavoriteOrganization = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  category: CategorySummary | null;
  phone: string | null;
  ratingAverage: string | null;
  ratingCount: number;
  openStatus: OpenStatus;
  isExchangeOffice: boolean;
  isArchived: boolean;
  organizationId: string;
  createdAt: string;
};
export type PageFavoriteOrganization = {
  items: FavoriteOrganization[];
  nextCursor?: string | null;
};
export type MediaType = "photo" | "video";
export type MediaStatus = "pending" | "approved" | "rejected";
export type PublicMedia = {
  id: string;
  userId: string;
  authorName: string;
  type: MediaType;
  caption: string;
  durationSec: number | null;
  status: MediaStatus;
  createdAt: string;
  fileId: string;
  thumbId: string;
  fileUrl: string;
  thumbUrl: string;
  width: number;
  height: number;
};
export type PagePublicMedia = {
  items: PublicMedia[];
  nextCursor?: string | null;
};
export type OwnMedia = {
  id: string;
  userId: string;
  authorName: string;
  type: MediaType;
  caption: string;
  durationSec: number | null;
  status: MediaStatus;
  createdAt: string;
  fileId: string | null;
  thumbId: string | null;
  fileUrl: string | null;
  thumbUrl: string | null;
  width: number | null;
  height: number | null;
  isConverting: boolean;
  rejectReason: string | null;
};
export type PageOwnMedia = {
  items: OwnMedia[];
  nextCursor?: string | null;
};
export type NewsScope = "city" | "country";
export type NewsStatus = "draft" | "published" | "archived";
export type NewsSummary = {
  id: string;
  title: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  scope: NewsScope;
  sourceLabel: string | null;
  status: NewsStatus;
  publishedAt: string;
};
export type PageNewsSummary = {
  items: NewsSummary[];
  nextCursor?: string | null;
};
export type NewsArticle = {
  id: string;
  title: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  scope: NewsScope;
  sourceLabel: string | null;
  status: NewsStatus;
  bodyMd: string;
  publishedAt: string | null;
};
export type OfficeCurrency = "USD" | "EUR" | "RUB";
export type RankedOffice = {
  organizationId: string;
  currency: OfficeCurrency;
  buy: string;
  sell: string;
  updatedAt: string;
  /** The rate is stale after this time. */
  staleAt: string;
  /** The rate leaves the ranking after this time. */
  expiresAt: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  openStatus: OpenStatus;
  isBestBuy?: boolean;
  isBestSell?: boolean;
};
export type OfficeRanking = {
  items: RankedOffice[];
  nextCursor?: string | null;
  bestBuy?: string | null;
  bestSell?: string | null;
};
export type OfficeSort = "bestBuy" | "bestSell" | "distance";
export type OfficeRateItem = {
  organizationId: string;
  currency: OfficeCurrency;
  buy: string;
  sell: string;
  updatedAt: string;
  /** The rate is stale after this time. */
  staleAt: string;
  /** The rate leaves the ranking after this time. */
  expiresAt: string;
};
export type PageOfficeRateItem = {
  items: OfficeRateItem[];
  nextCursor?: string | null;
};
export type OfficialRateItem = {
  currency: string;
  nameRu: string;
  nameKk: string;
  /** Tenge per `quant` units. */
  rateKzt: string;
  quant: number;
  /** Tenge per unit, with four decimals. */
  unitRate: string;
  /** Per unit, since the previous different set. */
  change: string | null;
  changePct: string | null;
  /** The day to which the rate applies. */
  rateDate: string;
  /** The day on which the bank set the rate. */
  fixedOn: string;
};
export type PageOfficialRateItem = {
  items: OfficialRateItem[];
  nextCursor?: string | null;
};
export type OpeningInterval = {
  day: number;
  open: string;
  close: string;
};
export type OrganizationDetail = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  category: CategorySummary | null;
  phone: string | null;
  ratingAverage: string | null;
  ratingCount: number;
  openStatus: OpenStatus;
  isExchangeOffice: boolean;
  isArchived: boolean;
  categoryIds: string[];
  categories: CategorySummary[];
  tags: string[];
  phones: string[];
  website: string | null;
  hours: OpeningInterval[];
  ratingSum: number;
  /** The number of reviews with 1, 2, 3, 4 and 5 stars. */
  starCounts: number[];
  updatedAt: string;
  /** Always false for a guest. */
  isFavorite: boolean;
};
export type QuoteUnit = "KZT" | "USD";
export type Quote = {
  at: string;
  value: string;
  symbol: QuoteSymbol;
  unit: QuoteUnit;
  /** Over 24 h; null with a single sample. */
  changePct: string | null;
  /** Values over 7 days, oldest first. */
  sparkline: string[];
};
export type PageQuote = {
  items: Quote[];
  nextCursor?: string | null;
};
export type QuotePoint = {
  at: string;
  value: string;
};
export type QuoteHistory = {
  items: QuotePoint[];
  nextCursor?: string | null;
  symbol: QuoteSymbol;
  unit: QuoteUnit;
  minimum?: string | null;
  maximum?: string | null;
  changePct?: string | null;
};
export type HistoryRange = "1d" | "7d" | "30d";
export type ReviewStatus = "visible" | "reported" | "hidden";
export type ReviewItem = {
  id: string;
  organizationId: string;
  userId: string;
  authorName: string;
  stars: number;
  text: string;
  status: ReviewStatus;
  createdAt: string;
  updatedAt: string;
};
export type PageReviewItem = {
  items: ReviewItem[];
  nextCursor?: string | null;
};
export type OwnReview = {
  id: string;
  organizationId: string;
  userId: string;
  authorName: string;
  stars: number;
  text: string;
  status: ReviewStatus;
  createdAt: string;
  updatedAt: string;
  organizationName: string;
};
export type PageOwnReview = {
  items: OwnReview[];
  nextCursor?: string | null;
};
export type ReviewInput = {
  organizationId: string;
  stars: number;
  text?: string;
};
export type TagItem = {
  id: string;
  label: string;
  usageCount: number;
};
export type PageTagItem = {
  items: TagItem[];
  nextCursor?: string | null;
};
export type EditorCategory = {
  id: string;
  nameRu: string;
  nameKk: string;
  parentId: string | null;
  /** Null inherits the parent's icon. */
  icon: CategoryIcon | null;
  needsTranslation: boolean;
  organizationCount: number;
  version: number;
};
export type PageEditorCategory = {
  items: EditorCategory[];
  nextCursor?: string | null;
};
export type CategoryCreate = {
  nameRu: string;
  nameKk: string;
  parentId?: string | null;
  icon?: CategoryIcon | null;
};
export type CategoryUpdate = {
  nameRu: string;
  nameKk: string;
  parentId?: string | null;
  icon?: CategoryIcon | null;
  version: number;
};
export type CoverImage = {
  url: string;
  thumbUrl: string;
};
export type EditorSummary = {
  pendingMediaCount: number;
  reportedMediaCount: number;
  reportedReviewCount: number;
  staleOfficeCount: number;
  draftNewsCount: number;
  draftEventCount: number;
  untranslatedCategoryCount: number;
};
export type EditorEventSummary = {
  id: string;
  title: string;
  category: EventCategory;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or the end of the starting day in city time. */
  effectiveEndsAt: string;
  venueText: string;
  organizationId: string | null;
  priceText: string | null;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  status: EventStatus;
  updatedAt: string;
  version: number;
};
export type PageEditorEventSummary = {
  items: EditorEventSummary[];
  nextCursor?: string | null;
};
export type EditorEvent = {
  id: string;
  title: string;
  category: EventCategory;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or the end of the starting day in city time. */
  effectiveEndsAt: string;
  venueText: string;
  organizationId: string | null;
  priceText: string | null;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  status: EventStatus;
  descriptionMd: string;
  ticketUrl: string | null;
  organizationName: string | null;
  lat: number | null;
  lng: number | null;
  updatedAt: string;
  version: number;
};
export type EventCreate = {
  title: string;
  descriptionMd: string;
  category: EventCategory;
  startsAt: string;
  endsAt?: string | null;
  venueText: string;
  organizationId?: string | null;
  lat?: number | null;
  lng?: number | null;
  priceText?: string | null;
  coverUrl?: string | null;
  ticketUrl?: string | null;
  status?: EventStatus;
};
export type EventUpdate = {
  title: string;
  descriptionMd: string;
  category: EventCategory;
  startsAt: string;
  endsAt?: string | null;
  venueText: string;
  organizationId?: string | null;
  lat?: number | null;
  lng?: number | null;
  priceText?: string | null;
  coverUrl?: string | null;
  ticketUrl?: string | null;
  status?: EventStatus;
  version: number;
};
export type Precision = "house" | "street";
export type GeocodeCandidate = {
  label: string;
  lat: number;
  lng: number;
  precision: Precision;
};
export type GeocodeResults = {
  items: GeocodeCandidate[];
  nextCursor?: string | null;
  isAddressTableEmpty: boolean;
};
export type ImportStatus = "pending" | "running" | "finished" | "failed";
export type Severity = "error" | "warning";
export type ImportIssue = {
  rowNumber: number;
  severity: Severity;
  message: string;
};
export type OrganizationImportDetail = {
  id: string;
  fileName: string;
  dryRun: boolean;
  status: ImportStatus;
  totalRowCount: number;
  processedRowCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  rejectedCount: number;
  warningCount: number;
  createdAt: string;
  issues: ImportIssue[];
  isReportTruncated: boolean;
  failureMessage: string | null;
};
export type OrganizationImportSummary = {
  id: string;
  fileName: string;
  dryRun: boolean;
  status: ImportStatus;
  totalRowCount: number;
  processedRowCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  rejectedCount: number;
  warningCount: number;
  createdAt: string;
};
export type PageOrganizationImportSummary = {
  items: OrganizationImportSummary[];
  nextCursor?: string | null;
};
export type ExportFormat = "xlsx" | "csv";
export type ModeratedMedia = {
  id: string;
  userId: string;
  authorName: string;
  type: MediaType;
  caption: string;
  durationSec: number | null;
  status: MediaStatus;
  createdAt: string;
  fileId: string | null;
  thumbId: string | null;
  fileUrl: string | null;
  thumbUrl: string | null;
  width: number | null;
  height: number | null;
  isConverting: boolean;
  rejectReason: string | null;
  reportCount: number;
  isAuthorSuspended: boolean;
};
export type PageModeratedMedia = {
  items: ModeratedMedia[];
  nextCursor?: string | null;
};
export type MediaModerationFilter =
  "pending" | "reported" | "approved" | "rejected";
export type MediaDecision = {
  status: "approved" | "rejected";
  rejectReason?: string | null;
};
export type EditorNewsSummary = {
  id: string;
  title: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  scope: NewsScope;
  sourceLabel: string | null;
  status: NewsStatus;
  publishedAt: string | null;
  updatedAt: string;
  version: number;
};
export type PageEditorNewsSummary = {
  items: EditorNewsSummary[];
  nextCursor?: string | null;
};
export type EditorNewsArticle = {
  id: string;
  title: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  scope: NewsScope;
  sourceLabel: string | null;
  status: NewsStatus;
  publishedAt: string | null;
  updatedAt: string;
  version: number;
  bodyMd: string;
};
export type NewsCreate = {
  title: string;
  bodyMd: string;
  coverUrl?: string | null;
  scope: NewsScope;
  sourceLabel?: string | null;
  status?: NewsStatus;
  publishedAt?: string | null;
};
export type NewsUpdate = {
  title: string;
  bodyMd: string;
  coverUrl?: string | null;
  scope: NewsScope;
  sourceLabel?: string | null;
  status?: NewsStatus;
  publishedAt?: string | null;
  version: number;
};
export type EditorOfficeRate = {
  organizationId: string;
  name: string;
  address: string;
  currency: OfficeCurrency;
  buy: string | null;
  sell: string | null;
  updatedAt: string | null;
  staleAt: string | null;
  /** Tenge per unit. */
  officialRate: string | null;
};
export type PageEditorOfficeRate = {
  items: EditorOfficeRate[];
  nextCursor?: string | null;
};
export type OfficeRateEntry = {
  organizationId: string;
  currency: OfficeCurrency;
  buy: string;
  sell: string;
  /** Accept a value far from the official rate. */
  confirmed?: boolean;
};
export type OfficeRateBatch = {
  items: OfficeRateEntry[];
};
export type EditorOrganizationSummary = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  category: CategorySummary | null;
  phone: string | null;
  ratingAverage: string | null;
  ratingCount: number;
  openStatus: OpenStatus;
  isExchangeOffice: boolean;
  isArchived: boolean;
  updatedAt: string;
  version: number;
};
export type PageEditorOrganizationSummary = {
  items: EditorOrganizationSummary[];
  nextCursor?: string | null;
};
export type EditorOrganization = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  icon: CategoryIcon;
  category: CategorySummary | null;
  phone: string | null;
  ratingAverage: string | null;
  ratingCount: number;
  openStatus: OpenStatus;
  isExchangeOffice: boolean;
  isArchived: boolean;
  categoryIds: string[];
  categories: CategorySummary[];
  tags: string[];
  phones: string[];
  website: string | null;
  hours: OpeningInterval[];
  ratingSum: number;
  /** The number of reviews with 1, 2, 3, 4 and 5 stars. */
  starCounts: number[];
  updatedAt: string;
  externalId: string | null;
  version: number;
};
export type OrganizationCreate = {
  name: string;
  address: string;
  lat: number;
  lng: number;
  categoryIds?: string[];
  tags?: string[];
  phones?: string[];
  website?: string | null;
  hours?: OpeningInterval[];
  isExchangeOffice?: boolean;
  isArchived?: boolean;
};
export type OrganizationUpdate = {
  name: string;
  address: string;
  lat: number;
  lng: number;
  categoryIds?: string[];
  tags?: string[];
  phones?: string[];
  website?: string | null;
  hours?: OpeningInterval[];
  isExchangeOffice?: boolean;
  isArchived?: boolean;
  version: number;
};
export type ModeratedReview = {
  id: string;
  organizationId: string;
  userId: string;
  authorName: string;
  stars: number;
  text: string;
  status: ReviewStatus;
  createdAt: string;
  updatedAt: string;
  organizationName: string;
  reportCount: number;
  isAuthorSuspended: boolean;
};
export type PageModeratedReview = {
  items: ModeratedReview[];
  nextCursor?: string | null;
};
export type ReviewDecision = {
  status: "visible" | "hidden";
};
export type ModeratedUser = {
  id: string;
  displayName: string;
  isSuspended: boolean;
  createdAt: string;
};
export type PageModeratedUser = {
  items: ModeratedUser[];
  nextCursor?: string | null;
};
export type EditorTag = {
  id: string;
  label: string;
  usageCount: number;
  version: number;
};
export type PageEditorTag = {
  items: EditorTag[];
  nextCursor?: string | null;
};
export type TagCreate = {
  label: string;
};
export type TagUpdate = {
  label: string;
  version: number;
};
export type TagMerge = {
  /** The tag that remains. */
  targetId: string;
};
export const {
  useCheckLivenessQuery,
  useCheckReadinessQuery,
  useGetConfigQuery,
  useSearchOrganizationsQuery,
  useListPinsQuery,
  useGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useGetAccountSummaryQuery,
  useListAlertsQuery,
  useSaveAlertMutation,
  useDeleteAlertMutation,
  useRequestCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListCategoriesQuery,
  useListEventsQuery,
  useGetEventQuery,
  useListFavoritesQuery,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  useListMediaQuery,
  useUploadMediaMutation,
  useListMyMediaQuery,
  useDeleteMediaMutation,
  useReportMediaMutation,
  useListNewsQuery,
  useGetArticleQuery,
  useListOfficeRatesQuery,
  useListOrganizationRatesQuery,
  useListOfficialRatesQuery,
  useGetOrganizationQuery,
  useListQuotesQuery,
  useGetQuoteHistoryQuery,
  useListOrganizationReviewsQuery,
  useListOwnReviewsQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useReportReviewMutation,
  useListTagsQuery,
  useListEditorCategoriesQuery,
  useCreateCategoryMutation,
  useGetEditorCategoryQuery,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useUploadCoverMutation,
  useGetEditorSummaryQuery,
  useListEditorEventsQuery,
  useCreateEventMutation,
  useGetEditorEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useGeocodeAddressQuery,
  useCreateOrganizationImportMutation,
  useListOrganizationImportsQuery,
  useGetOrganizationImportQuery,
  useApplyOrganizationImportMutation,
  useExportOrganizationsQuery,
  useGetOrganizationTemplateQuery,
  useListModerationMediaQuery,
  useModerateMediaMutation,
  useListEditorNewsQuery,
  useCreateArticleMutation,
  useGetEditorArticleQuery,
  useUpdateArticleMutation,
  useDeleteArticleMutation,
  useListEditorOfficeRatesQuery,
  useSaveOfficeRatesMutation,
  useDeleteOfficeRateMutation,
  useListEditorOrganizationsQuery,
  useCreateOrganizationMutation,
  useGetEditorOrganizationQuery,
  useUpdateOrganizationMutation,
  useDeleteOrganizationMutation,
  useListModeratedReviewsQuery,
  useModerateReviewMutation,
  useListUsersQuery,
  useSuspendUserMutation,
  useLiftSuspensionMutation,
  useListEditorTagsQuery,
  useCreateTagMutation,
  useGetEditorTagQuery,
  useRenameTagMutation,
  useDeleteTagMutation,
  useMergeTagMutation,
} = injectedRtkApi;
