import type { AllEndpoints } from '@food-basket/api/staff';

type Audited = {
  [Name in keyof AllEndpoints]: AllEndpoints[Name] extends { method: 'GET' } | { readOnly: true }
    ? never
    : AllEndpoints[Name]['access'] extends 'staff'
      ? Name
      : never;
}[keyof AllEndpoints];

/** Each staff write in a coordinator's words. One that is missing here is a type error. */
export const DEEDS: Record<Audited, string> = {
  updateSettings: 'Changed the settings',
  hideChecklist: 'Hid the checklist',
  createBackup: 'Made a backup',
  applyImport: 'Imported a spreadsheet',

  createProduct: 'Added a product',
  updateProduct: 'Changed a product',
  changeStock: 'Changed the stock',
  uploadPhoto: 'Uploaded a photo',
  createCategory: 'Added a category',
  updateCategory: 'Changed a category',
  orderCategories: 'Reordered the categories',
  removeCategory: 'Removed a category',
  createRecipe: 'Added a recipe',
  updateRecipe: 'Changed a recipe',
  removeRecipe: 'Removed a recipe',

  createPickupPoint: 'Added a pickup point',
  updatePickupPoint: 'Changed a pickup point',
  deactivatePickupPoint: 'Deactivated a pickup point',
  createClosure: 'Added a closure',
  deleteClosure: 'Lifted a closure',
  createPlan: 'Added a basket plan',
  updatePlan: 'Changed a basket plan',
  setMemberships: 'Set members’ plan',
  setContents: 'Planned the contents',

  createBasket: 'Added a one-off basket',
  saveBasketFor: 'Changed extras',
  cancelBasketFor: 'Cancelled a basket',
  reinstateBasket: 'Reinstated a basket',
  placeOrderFor: 'Placed an order',
  voidOrder: 'Voided an order',
  setOrderProgress: 'Marked orders',
  setShortage: 'Recorded a shortage',

  recordEntry: 'Recorded money',
  recordPayments: 'Recorded payments',
  undoEntry: 'Undid a money entry',
  closeMonth: 'Closed a month',
  updateBillingSettings: 'Changed the statement details',

  createPerson: 'Added a person',
  updatePerson: 'Changed a person',
  createPasswordLinks: 'Made an invitation or password link',
  deactivatePerson: 'Deactivated a person',
  reactivatePerson: 'Reactivated a person',
  deletePerson: 'Deleted a person',
  signOutPerson: 'Signed a person out everywhere',
  startTwoStep: 'Began setting up two-step sign-in',
  confirmTwoStep: 'Turned on two-step sign-in',
  stopTwoStep: 'Turned off two-step sign-in',
  createNotice: 'Sent a notice',
  withdrawNotice: 'Withdrew a notice',
  sendTestMail: 'Sent a test e-mail',
  retryMail: 'Retried e-mail',
  discardFailedMail: 'Discarded e-mail',
};
