import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';

import { Authenticated, CurrentUser, Returns } from '../common/route.decorators.js';
import { type ProfileUpdate, profileUpdateSchema, type User, userSchema } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller('me')
@Authenticated()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @Returns(userSchema)
  getProfile(@CurrentUser() user: User): User {
    return user;
  }

  @Patch()
  @Returns(userSchema)
  updateProfile(
    @CurrentUser() user: User,
    @Body({ schema: profileUpdateSchema }) body: ProfileUpdate,
  ): Promise<User> {
    return this.users.updateProfile(user, body);
  }

  @Delete()
  @Returns()
  deleteAccount(@CurrentUser() user: User): Promise<void> {
    return this.users.deleteAccount(user);
  }
}
